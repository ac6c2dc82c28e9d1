export { default as collectDebt } from './collectDebt.js';
export { default as writeOffDebt } from './writeOffDebt.js';
