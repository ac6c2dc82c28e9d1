export { default as addPayAdjustment } from './addPayAdjustment.js';
export { default as getPayroll } from './getPayroll.js';
export { default as payPayroll } from './payPayroll.js';
export { default as reversePayAdjustment } from './reversePayAdjustment.js';
