import { fromKeys, mapValues } from 'remeda';
import { createCalendar, toMonth } from './calendar.js';

const TABLES = [
  'appointments',
  'cards',
  'cardTemplates',
  'cashEntries',
  'customers',
  'deliveries',
  'imports',
  'invoices',
  'payAdjustments',
  'products',
  'recurringEntries',
  'services',
  'shifts',
  'vouchers',
];

function createMember(member) {
  const pay = { rates: [], commissionRates: {}, earningsByMonth: {}, payrollsByMonth: {} };
  return { ...member, active: true, absences: [], ...pay };
}

/** The model of an empty business. Each table maps an id to a record. */
export function createState({ timezone, clock, staff }) {
  const calendar = createCalendar(timezone);
  return {
    ...fromKeys(TABLES, () => ({})),
    staff: mapValues(staff, createMember),
    settings: { tax: null, commissionBase: 'price' },
    accounts: { drawer: 0, bank: 0, terminal: 0 },
    openingBalances: { drawer: 0, bank: 0, terminal: 0 },
    lastClosedDay: '',
    invoiceCount: 0,
    creditNoteCount: 0,
    figuresByDay: {},
    calendar,
    firstMonth: toMonth(calendar.getDay(clock.now)),
    get now() {
      return clock.now;
    },
    get today() {
      return calendar.getDay(clock.now);
    },
    get month() {
      return toMonth(this.today);
    },
  };
}

export function addFigures(state, amountsByName, day = state.today) {
  const figures = (state.figuresByDay[day] ??= {});
  for (const [name, amount] of Object.entries(amountsByName)) figures[name] = (figures[name] ?? 0) + amount;
}

/** `amount` is positive for money in. `countsAs` is `income`, `expense` or `neither`. */
export function moveMoney(state, { account, amount, countsAs = 'neither', day }) {
  state.accounts[account] += amount;
  const otherIncome = countsAs === 'income' ? amount : 0;
  const expenses = countsAs === 'expense' ? -amount : 0;
  addFigures(state, { [`account:${account}`]: amount, otherIncome, expenses }, day);
}

export function listByCustomer(table, customerId) {
  return Object.values(table).filter((record) => record.customerId === customerId);
}
