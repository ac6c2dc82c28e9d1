import { findRecord, findRegularCustomer } from './records.js';
import { chainSteps, clickButton, clickRadio, fillField } from './steps.js';

async function getUnbilledVisitPath(salon) {
  const customer = await findRegularCustomer(salon);
  const appointment = await findRecord(
    salon,
    'appointments',
    ['customerId', '==', customer.id],
    ['status', '==', 'completed'],
    ['invoiceId', '==', null],
  );
  return `/checkout?appointmentId=${appointment.id}`;
}

const addItem = (name) => chainSteps(clickButton('Add item'), clickButton(name));
const addServices = chainSteps(addItem('Express facial'), addItem('Chemical peel'));

export default [
  {
    route: 'Checkout',
    variant: 'empty',
    as: 'manager',
    path: '/checkout',
    readyText: 'The cart is empty',
    states: {
      catalog: clickButton('Add item'),
      parked: clickButton('parked'),
      deleteParked: chainSteps(clickButton('parked'), clickButton('Delete the cart')),
    },
  },
  {
    route: 'Checkout',
    as: 'manager',
    path: getUnbilledVisitPath,
    readyText: 'left after',
    states: {
      card: chainSteps(addServices, clickRadio('Card')),
      cash: chainSteps(addServices, fillField('Cash received', '250')),
      prepaid: chainSteps(addServices, clickRadio('Prepaid')),
      split: chainSteps(
        addServices,
        clickRadio('Split'),
        fillField('Amount of payment 1', '50'),
        clickButton('Add a payment'),
      ),
      line: chainSteps(addServices, clickButton('Express facial')),
      performer: chainSteps(clickButton('Hot stone massage'), clickButton('Done by')),
      voucher: clickButton('Add voucher'),
      tip: chainSteps(addServices, clickButton('Add tip'), clickRadio('10%')),
      clear: clickButton('Clear'),
    },
  },
];
