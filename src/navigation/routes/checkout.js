export default [{ name: 'Checkout', path: 'checkout', title: 'Checkout', permission: 'manageSales' }];
