import { findRegularCustomer } from './records.js';
import { clickButton, clickRadio } from './steps.js';

async function findRegularCustomerId(salon) {
  const customer = await findRegularCustomer(salon);
  return customer.id;
}

export default [
  { route: 'Customers', path: '/customers', readyText: /\d customers/ },
  {
    route: 'Customer',
    path: async (salon) => `/customers/${await findRegularCustomerId(salon)}`,
    readyText: 'Completed',
    states: { notes: clickRadio('Notes'), invoices: clickRadio('Invoices'), allCards: clickButton('Show all') },
  },
  {
    route: 'CustomerForm',
    path: async (salon) => `/customers/edit?id=${await findRegularCustomerId(salon)}`,
    readyText: 'Delete customer',
    states: { deleteDialog: clickButton('Delete customer') },
  },
];
