export { default as inviteStaff } from './inviteStaff.js';
export { default as saveStaff } from './saveStaff.js';
export { default as withdrawInvitation } from './withdrawInvitation.js';
