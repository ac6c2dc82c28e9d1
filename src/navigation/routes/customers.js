export default [
  { name: 'Customers', path: 'customers', title: 'Customers', permission: 'member' },
  { name: 'CustomerForm', path: 'customers/edit', title: 'Customer details', permission: 'addCustomers' },
  { name: 'Customer', path: 'customers/:id', title: 'Customer', permission: 'member' },
];
