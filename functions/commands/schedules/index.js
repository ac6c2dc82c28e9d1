export { default as deleteRoom } from './deleteRoom.js';
export { default as deleteTimeOff } from './deleteTimeOff.js';
export { default as saveRoom } from './saveRoom.js';
export { default as saveTimeOff } from './saveTimeOff.js';
export { default as saveWorkingHours } from './saveWorkingHours.js';
