export { default as saveBusiness } from './saveBusiness.js';
