async function findRegularCustomerId(salon) {
  const [customer] = await salon.listRecords('customers', { where: [['name', '==', 'Linh Tran']], limit: 1 });
  return customer.id;
}

export default [
  { route: 'Customers', path: '/customers', readyText: /\d customers/ },
  {
    route: 'Customer',
    path: async (salon) => `/customers/${await findRegularCustomerId(salon)}`,
    readyText: 'Completed',
    states: { notes: (page) => page.getByRole('radio', { name: 'Notes' }).click() },
  },
  {
    route: 'CustomerForm',
    path: async (salon) => `/customers/edit?id=${await findRegularCustomerId(salon)}`,
    readyText: 'Delete customer',
    states: { deleteDialog: (page) => page.getByRole('button', { name: 'Delete customer' }).click() },
  },
];
