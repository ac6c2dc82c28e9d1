import { pick } from 'remeda';
import { toCollectionSource } from '../debts/planCollection.js';
import { reverseRecords } from '../posting/ledgers.js';
import { Refusal } from '../refusal.js';
import { listFilterKeys } from './filterKeys.js';
import { assertNotVoid, toInvoiceSource } from './invoiceRecord.js';

const COPIED_FIELDS = ['invoiceId', 'collectionId', 'customerId', 'customerCardId', 'amount', 'purpose'];

/** Reverses `payments` and posts them again under `toMethod`. */
function createMethodPosting(payments, { toMethod, reason }, source) {
  if (payments.length === 0) throw new Refusal('payment_not_found');
  if (payments[0].method === toMethod) throw new Refusal('method_unchanged', { field: 'toMethod' });

  const correctedPayments = payments.map((payment) => ({ ...pick(payment, COPIED_FIELDS), method: toMethod }));
  return {
    event: 'correction',
    source,
    note: reason,
    payments: [...reverseRecords({ payments }).payments, ...correctedPayments],
  };
}

/** Corrects what `fromMethod` paid at checkout, the tip included. Later collections and refunds keep their method. */
export function planPaymentMethodCorrection({ invoice, records, input }) {
  assertNotVoid(invoice);
  const { fromMethod, toMethod } = input;
  const checkoutPayments = records.payments.filter(
    (payment) => payment.method === fromMethod && payment.purpose !== 'collection' && payment.event !== 'refund',
  );
  const correctMethod = (payment) => (payment.method === fromMethod ? { ...payment, method: toMethod } : payment);
  const posting = createMethodPosting(checkoutPayments, input, toInvoiceSource(invoice));
  const payments = invoice.payments.map(correctMethod);

  return {
    invoiceUpdates: [
      {
        id: invoice.id,
        payments,
        tipPayments: invoice.tipPayments.map(correctMethod),
        filterKeys: listFilterKeys({ ...invoice, payments }),
      },
    ],
    posting,
  };
}

/** `payments` are the collection's live payments; a void has already returned the others. */
export function planCollectionMethodCorrection({ payments, input }) {
  return { posting: createMethodPosting(payments, input, toCollectionSource(input.id)) };
}
