export { default as receiveStock } from './receiveStock.js';
export { default as saveProduct } from './saveProduct.js';
