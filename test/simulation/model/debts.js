import { sumBy } from 'remeda';
import { changePaymentMethod, postPayment, postWriteOff } from './invoices.js';
import { listByCustomer } from './state.js';

export function getDebt(state, customerId) {
  return sumBy(listByCustomer(state.invoices, customerId), (invoice) => invoice.debt);
}

/** Calls `settle(invoice, share)` for each invoice that `amount` reaches. A table lists its oldest record first. */
function settleOldestFirst(state, { customerId, amount }, settle) {
  let remainder = amount;
  for (const invoice of listByCustomer(state.invoices, customerId)) {
    const share = Math.min(remainder, invoice.debt);
    if (share > 0) settle(invoice, share);
    remainder -= share;
  }
}

function isWithinDebt(state, { customerId, amount }) {
  return amount <= getDebt(state, customerId);
}

/** Returns `{ invoice, payment }` for each payment of a collection that no void has returned. */
function listCollectedPayments(state, collectionId) {
  return Object.values(state.invoices).flatMap((invoice) =>
    invoice.payments
      .filter((payment) => payment.collectionId === collectionId)
      .map((payment) => ({ invoice, payment })),
  );
}

export const DEBT_RULES = {
  collectDebt: {
    accepts: isWithinDebt,
    apply(state, input, { id }) {
      settleOldestFirst(state, input, (invoice, amount) => {
        invoice.debt -= amount;
        postPayment(state, invoice, { method: input.method, amount, origin: 'collection', collectionId: id });
      });
    },
  },
  writeOffDebt: {
    accepts: isWithinDebt,
    apply: (state, input) => settleOldestFirst(state, input, (invoice, amount) => postWriteOff(state, invoice, amount)),
  },
  correctCollectionMethod: {
    accepts: (state, { id, toMethod }) =>
      listCollectedPayments(state, id).some(({ payment }) => payment.method !== toMethod),
    apply(state, { id, toMethod }) {
      for (const { invoice, payment } of listCollectedPayments(state, id)) {
        changePaymentMethod(state, invoice, payment, toMethod);
      }
    },
  },
};
