import { mapKeys, mapToObj, mapValues, mergeAll, mergeDeep, pick, prop } from 'remeda';
import { computeFigures } from '../../functions/domain/reports/figures.js';

const REPORT_FIGURES = [
  'revenue',
  'cardPaid',
  'tax',
  'discount',
  'tips',
  'otherIncome',
  'expenses',
  'writtenOff',
  'profit',
  'invoiceCount',
];

function describeDay(totals) {
  const { accounts = {}, received = {}, byStaff = {}, byItem = {} } = totals;
  const addPrefix = (prefix, values) => mapKeys(values, (key) => `${prefix}:${key}`);
  const sharesById = mergeAll([byStaff, ...Object.values(byItem)]);
  const getNetFlow = (flow) => (flow.in ?? 0) - (flow.out ?? 0);
  return {
    ...pick(computeFigures(totals), REPORT_FIGURES),
    ...addPrefix('received', received),
    ...addPrefix('account', mapValues(accounts, getNetFlow)),
    ...addPrefix('revenue', mapValues(sharesById, prop('revenue'))),
    ...addPrefix('cardPaid', mapValues(sharesById, prop('cardPaid'))),
  };
}

function describeInvoice(invoice) {
  return {
    ...pick(invoice, ['number', 'customerId', 'total', 'debt', 'writtenOff', 'refunded', 'tip', 'paid', 'status']),
    lines: invoice.lines.map((line) => pick(line, ['total', 'tax', 'discount', 'commission', 'performerId'])),
  };
}

function describeCard(card) {
  return {
    ...pick(card, ['customerId', 'expiresAt', 'status', 'unusedValue']),
    units: card.sessionsLeft ?? card.balance,
  };
}

async function loadPayslips(salon, months) {
  const payslipsByMonth = {};
  for (const month of months) {
    const { payslips } = await salon.runCommand('getPayroll', { month });
    payslipsByMonth[month] = mapToObj(payslips, ({ staffId, base, payable }) => [staffId, { base, payable }]);
  }
  return payslipsByMonth;
}

/** Reads the figures that the model predicts, with the payslips of `months`. */
export async function loadStoredBooks(salon, months) {
  const loadTable = async (collection, describe) =>
    mapToObj(await salon.listRecords(collection), (record) => [record.id, describe(record)]);

  return {
    accounts: (await salon.getRecord('totals', 'balances'))?.accounts,
    days: await loadTable('dayTotals', describeDay),
    invoices: await loadTable('invoices', describeInvoice),
    customers: mergeDeep(
      await loadTable('customers', (customer) => ({ exists: !customer.deletedAt })),
      await loadTable('customerAccounts', pick(['debt', 'totalSpent'])),
    ),
    cards: await loadTable('cards', describeCard),
    products: await loadTable('products', pick(['stock', 'stockValue', 'active'])),
    vouchers: await loadTable('vouchers', pick(['used'])),
    appointments: await loadTable('appointments', pick(['status', 'customerId', 'invoiceId'])),
    payslips: await loadPayslips(salon, months),
  };
}
