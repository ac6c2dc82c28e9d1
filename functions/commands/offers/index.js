export { default as saveCardTemplate } from './saveCardTemplate.js';
export { default as saveVoucher } from './saveVoucher.js';
