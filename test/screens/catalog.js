import { findRecord } from './records.js';
import { clickButton } from './steps.js';

const createFormPath = (path, collection, condition) => async (salon) => {
  const record = await findRecord(salon, collection, condition);
  return `${path}?id=${record.id}`;
};

export default [
  { route: 'Services', path: '/services', readyText: 'services on offer' },
  {
    route: 'Services',
    variant: 'practitioner',
    as: 'practitioner',
    path: '/services',
    readyText: 'services on offer',
    states: { details: clickButton('Chemical peel') },
  },
  {
    route: 'ServiceForm',
    path: createFormPath('/services/edit', 'services', ['name', '==', 'Laser resurfacing']),
    readyText: 'Cooling gel',
    states: { addProduct: clickButton('Add product'), rooms: clickButton('Room or machine') },
  },
  { route: 'Offers', path: '/offers', readyText: 'Course cards' },
  { route: 'Offers', variant: 'vouchers', path: '/offers?section=vouchers', readyText: 'WELCOME10' },
  {
    route: 'CardTemplateForm',
    path: createFormPath('/offers/template', 'cardTemplates', ['kind', '==', 'course']),
    readyText: 'The customer saves',
    states: { service: clickButton('Service:') },
  },
  {
    route: 'VoucherForm',
    path: createFormPath('/offers/voucher', 'vouchers', ['code', '==', 'WELCOME10']),
    readyText: 'Usage limit',
  },
];
