import { fromKeys, mapValues, pick, sumBy } from 'remeda';
import { scaleAmount } from './arithmetic.js';
import { shiftMonth } from './calendar.js';
import { getCardStatus } from './cards.js';
import { getDebt } from './debts.js';
import { sumPayments } from './invoices.js';
import { getPayslip } from './pay.js';
import { listByCustomer } from './state.js';

function describeDay(figures) {
  const { revenue = 0, tax = 0, otherIncome = 0, expenses = 0, writtenOff = 0 } = figures;
  return { ...figures, profit: revenue - tax + otherIncome - expenses - writtenOff };
}

function describeInvoice(invoice) {
  const liveStatus = invoice.debt > 0 ? 'partial' : 'paid';
  return {
    ...pick(invoice, ['number', 'customerId', 'total', 'debt', 'writtenOff', 'refunded', 'tip']),
    paid: sumPayments(invoice),
    status: invoice.isVoid ? 'void' : liveStatus,
    lines: invoice.lines.map((line) => pick(line, ['total', 'tax', 'discount', 'commission', 'performerId'])),
  };
}

function describeCustomer(state, { id, isDeleted }) {
  const sales = listByCustomer(state.invoices, id).filter((invoice) => invoice.number && !invoice.isVoid);
  const getRevenue = (sale) => sale.total - sale.refunded - sumPayments(sale, (payment) => payment.customerCardId);
  return { exists: !isDeleted, debt: getDebt(state, id), totalSpent: sumBy(sales, getRevenue) };
}

function describeCard(card, today) {
  return {
    ...pick(card, ['customerId', 'units', 'expiresAt']),
    status: getCardStatus(card, today),
    unusedValue: scaleAmount(card.pricePaid, card.units, card.initialUnits),
  };
}

/** Includes the month before the first, which back-dated pay can reach, and the next, which takes late pay. */
function listPayrollMonths(state) {
  const months = [shiftMonth(state.firstMonth, -1)];
  while (months.at(-1) <= state.month) months.push(shiftMonth(months.at(-1), 1));
  return months;
}

/** What the store must hold, in the shape of `loadStoredBooks`. */
export function getExpectedBooks(state) {
  return {
    accounts: state.accounts,
    days: mapValues(state.figuresByDay, describeDay),
    invoices: mapValues(state.invoices, describeInvoice),
    customers: mapValues(state.customers, (customer) => describeCustomer(state, customer)),
    cards: mapValues(state.cards, (card) => describeCard(card, state.today)),
    products: mapValues(state.products, ({ stock, value, active }) => ({
      stock: stock / 1000,
      stockValue: value,
      active,
    })),
    vouchers: mapValues(state.vouchers, pick(['used'])),
    appointments: mapValues(state.appointments, pick(['status', 'customerId', 'invoiceId'])),
    payslips: fromKeys(listPayrollMonths(state), (month) =>
      mapValues(state.staff, (member) => pick(getPayslip(state, member, month), ['base', 'payable'])),
    ),
  };
}
