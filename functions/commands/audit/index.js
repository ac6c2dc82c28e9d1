export { default as checkBooks } from './checkBooks.js';
