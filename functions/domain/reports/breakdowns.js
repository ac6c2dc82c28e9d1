import { sortBy } from 'remeda';
import { MONEY_METHODS } from '../posting/accounts.js';
import { fromThousandths } from '../quantity.js';

/** `account` is the part of sales left as debt. */
const REVENUE_METHODS = [...MONEY_METHODS, 'account'];

function listRows(valuesById = {}, toFields) {
  const rows = Object.entries(valuesById).map(([id, value]) => ({ id, amount: 0, cardPaid: 0, ...toFields(value) }));
  const nonZeroRows = rows.filter((row) => row.amount || row.cardPaid || row.qty);
  return sortBy(nonZeroRows, [(row) => row.amount, 'desc'], [(row) => row.cardPaid, 'desc']);
}

function toRevenueFields({ revenue = 0, cardPaid = 0 }) {
  return { amount: revenue, cardPaid };
}

function toItemFields(item) {
  return { ...toRevenueFields(item), qty: fromThousandths(item.qtyThousandths ?? 0) };
}

function listAmountRows(amountsById) {
  return listRows(amountsById, (amount) => ({ amount }));
}

/** A course or prepaid payment is no revenue, so its row shows the amount as `cardPaid`. */
function listMethodRows(amountsByMethod) {
  const rows = listAmountRows(amountsByMethod).map((row) =>
    REVENUE_METHODS.includes(row.id) ? row : { id: row.id, amount: 0, cardPaid: row.amount },
  );
  return sortBy(rows, [(row) => row.amount, 'desc']);
}

/**
 * Splits summed day totals into lists of `{ id, amount, cardPaid, qty? }`, largest first.
 * Services, products and cards together add up to revenue, as do staff, and methods.
 */
export function computeBreakdowns({ byItem = {}, byStaff, byMethod, expenses, income }) {
  return {
    services: listRows(byItem.service, toItemFields),
    products: listRows(byItem.product, toItemFields),
    cards: listRows(byItem.card, toItemFields),
    staff: listRows(byStaff, toRevenueFields),
    methods: listMethodRows(byMethod),
    expenses: listAmountRows(expenses),
    income: listAmountRows(income),
  };
}
