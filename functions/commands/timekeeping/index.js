export { default as recordClockEvent } from './recordClockEvent.js';
export { default as removeTimeEntry } from './removeTimeEntry.js';
export { default as saveTimeEntry } from './saveTimeEntry.js';
