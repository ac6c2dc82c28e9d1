export { default as savePractitionerProfile } from './savePractitionerProfile.js';
