export { default as addCashEntry } from './addCashEntry.js';
