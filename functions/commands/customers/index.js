export { default as deleteCustomer } from './deleteCustomer.js';
export { default as saveCustomer } from './saveCustomer.js';
