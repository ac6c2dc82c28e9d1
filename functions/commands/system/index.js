export { default as getServerTime } from './getServerTime.js';
export { default as migrateBusiness } from './migrateBusiness.js';
