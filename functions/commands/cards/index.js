export { default as cancelCard } from './cancelCard.js';
export { default as extendCard } from './extendCard.js';
export { default as transferCard } from './transferCard.js';
