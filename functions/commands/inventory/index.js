export { default as adjustStock } from './adjustStock.js';
export { default as countStock } from './countStock.js';
export { default as receiveStock } from './receiveStock.js';
export { default as removeProduct } from './removeProduct.js';
export { default as saveProduct } from './saveProduct.js';
export { default as voidDelivery } from './voidDelivery.js';
