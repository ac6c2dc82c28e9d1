export default [
  {
    name: 'Checkout',
    path: 'checkout',
    title: 'Checkout',
    permission: 'manageSales',
    load: () => import('../../screens/manager/checkout/CheckoutScreen'),
  },
];
