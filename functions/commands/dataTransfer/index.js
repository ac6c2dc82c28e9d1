export { default as exportRecords } from './exportRecords.js';
export { default as importRows } from './importRows.js';
export { default as startImport } from './startImport.js';
export { default as undoImport } from './undoImport.js';
