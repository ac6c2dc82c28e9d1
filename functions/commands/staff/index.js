export { default as saveStaff } from './saveStaff.js';
