import { PRODUCT_FIELDS, SERVICE_FIELDS } from './catalog.js';
import { CUSTOMER_FIELDS } from './customers.js';

const BUSINESS_FIELDS = {
  name: 'Lotus Day Spa',
  type: 'salon',
  currency: 'VND',
  country: 'VN',
  timezone: 'Asia/Tokyo',
  address: '2 Lotus Street',
  phone: '0912345678',
  email: 'desk@example.com',
  receiptFooter: 'Thank you',
  openingHours: { 1: { startMinute: 540, endMinute: 1020 } },
  closedDays: ['2027-04-30'],
  tax: { serviceRate: 8.5, productRate: 10.5, isIncluded: true },
  acceptsTips: true,
  commissionBase: 'paid',
  onlineBooking: true,
  reminders: { hoursBefore: 24, channel: 'email' },
  isSetupHidden: true,
};

function createRowsInput(kind, importId, fields) {
  return { kind, importId, rows: [{ fingerprint: 'row-1', fields }] };
}

export function createSettingsInputs(ids) {
  const card = { name: 'Old card', customerId: ids.customer, pricePaid: 900_000, expiresAt: '2028-01-31' };
  return {
    getServerTime: {},
    migrateBusiness: {},
    saveBusiness: BUSINESS_FIELDS,
    exportRecords: { collection: 'invoices', customerId: ids.customer, cursor: 'last-record' },
    checkBooks: { check: 'invoices', cursor: 'last-record' },
    startImport: { kind: 'customers', fileName: 'customers.csv', rowCount: 10 },
    'importRows: customers': createRowsInput('customers', ids.customerImport, { ...CUSTOMER_FIELDS, debt: 50_000 }),
    'importRows: services': createRowsInput('services', ids.serviceImport, SERVICE_FIELDS),
    'importRows: products': createRowsInput('products', ids.productImport, { ...PRODUCT_FIELDS, stockValue: 250_000 }),
    'importRows: courses': createRowsInput('cards', ids.cardImport, {
      ...card,
      kind: 'course',
      customerName: 'Linh Tran',
      phone: '+84912345678',
      serviceId: ids.service,
      serviceName: 'Hot stone massage',
      sessions: 10,
      sessionsLeft: 4,
    }),
    'importRows: prepaid cards': createRowsInput('cards', ids.cardImport, {
      ...card,
      kind: 'prepaid',
      code: 'ABCD-1234',
      creditValue: 1_000_000,
      balance: 400_000,
    }),
    undoImport: { id: ids.customerImport },
  };
}
