import { APPOINTMENT_GENERATORS } from './appointments.js';
import { CASH_BOOK_GENERATORS } from './cashBook.js';
import { CATALOG_GENERATORS } from './catalog.js';
import { CHECKOUT_GENERATOR } from './checkout.js';
import { CUSTOMER_GENERATORS } from './customers.js';
import { IMPORT_GENERATORS } from './imports.js';
import { INVOICE_GENERATORS } from './invoices.js';
import { PAYROLL_GENERATORS } from './payroll.js';
import { STOCK_GENERATORS } from './stock.js';

/** `generate(state, random)` returns the command's input, or undefined when the state offers nothing to act on. */
const GENERATORS = [
  CHECKOUT_GENERATOR,
  ...APPOINTMENT_GENERATORS,
  ...CASH_BOOK_GENERATORS,
  ...CATALOG_GENERATORS,
  ...CUSTOMER_GENERATORS,
  ...IMPORT_GENERATORS,
  ...INVOICE_GENERATORS,
  ...PAYROLL_GENERATORS,
  ...STOCK_GENERATORS,
];

function pickCallerId(state, random, { name, isFrontDesk }, input) {
  if (name === 'recordClockEvent') return input.staffId;
  const role = isFrontDesk ? random.pickOne(['owner', 'manager']) : 'owner';
  return Object.values(state.staff).find((member) => member.role === role).id;
}

/** Returns `{ name, input, callerId, key }` for the command `commandName`, or for a random command. */
export function generateRequest(state, random, commandName) {
  const generators = GENERATORS.filter(({ name }) => !commandName || name === commandName);
  for (;;) {
    const generator = random.pickWeighted(generators);
    const input = generator.generate(state, random);
    if (!input) continue;
    return {
      name: generator.name,
      // Drops undefined fields, as the transport would.
      input: JSON.parse(JSON.stringify(input)),
      callerId: pickCallerId(state, random, generator, input),
      key: random.nextName('key'),
    };
  }
}
