export { browserLocalPersistence as default } from 'firebase/auth';
