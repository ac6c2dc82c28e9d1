export { default as checkout } from './checkout.js';
export { default as deleteParkedCart } from './deleteParkedCart.js';
export { default as parkCart } from './parkCart.js';
export { default as resolveCheckout } from './resolveCheckout.js';
