export { default as getServerTime } from './getServerTime.js';
