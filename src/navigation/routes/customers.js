export default [
  {
    name: 'Customers',
    path: 'customers',
    title: 'Customers',
    permission: 'member',
    load: () => import('../../screens/common/customers/CustomersScreen'),
  },
  {
    name: 'CustomerForm',
    path: 'customers/edit',
    title: 'Customer details',
    permission: 'addCustomers',
    load: () => import('../../screens/common/customers/CustomerFormScreen'),
  },
  {
    name: 'Customer',
    path: 'customers/:id',
    title: 'Customer',
    permission: 'member',
    load: () => import('../../screens/common/customers/CustomerScreen'),
  },
];
