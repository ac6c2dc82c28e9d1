export { default as deleteCustomer } from './deleteCustomer.js';
export { default as mergeCustomers } from './mergeCustomers.js';
export { default as saveCustomer } from './saveCustomer.js';
