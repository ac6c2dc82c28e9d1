// An independent statement of the business rules. Nothing in this directory may import from functions/.
import { APPOINTMENT_RULES } from './appointments.js';
import { CARD_RULES } from './cards.js';
import { CASH_BOOK_RULES } from './cashBook.js';
import { CATALOG_RULES } from './catalog.js';
import { CHECKOUT_RULES } from './checkout.js';
import { CORRECTION_RULES } from './corrections.js';
import { CUSTOMER_RULES } from './customers.js';
import { DEBT_RULES } from './debts.js';
import { IMPORT_RULES } from './imports.js';
import { PAYROLL_RULES } from './payroll.js';
import { REFUND_RULES } from './refunds.js';
import { SHIFT_RULES } from './shifts.js';
import { STOCK_RULES } from './stock.js';

/** `{ accepts?(state, input), apply(state, input, result) }` by command name. */
const RULES = {
  ...APPOINTMENT_RULES,
  ...CARD_RULES,
  ...CASH_BOOK_RULES,
  ...CATALOG_RULES,
  ...CHECKOUT_RULES,
  ...CORRECTION_RULES,
  ...CUSTOMER_RULES,
  ...DEBT_RULES,
  ...IMPORT_RULES,
  ...PAYROLL_RULES,
  ...REFUND_RULES,
  ...SHIFT_RULES,
  ...STOCK_RULES,
};

export function acceptsCommand(state, { name, input }) {
  const { accepts = () => true } = RULES[name];
  return Boolean(accepts(state, input));
}

/** `result` holds the ids that the server assigned. */
export function applyCommand(state, { name, input, callerId }, result) {
  RULES[name].apply(state, input, { ...result, callerId });
}
