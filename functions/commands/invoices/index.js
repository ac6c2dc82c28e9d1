export { default as voidInvoice } from './voidInvoice.js';
