import { resolveCheckoutSchema } from '../../domain/sale/schemas.js';
import { getStoredResult, storeResult } from '../../pipeline/idempotency.js';

const NOT_CHARGED = { id: null };

/**
 * Settles a checkout whose reply was lost. Returns its result if it was committed. Otherwise uses up its key, so
 * that a request still in transit is refused and `{ id: null }` stays true.
 */
export default {
  schema: resolveCheckoutSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ commandKeys: [input.checkoutKey] }),
  isAllowedWhenReadOnly: () => true,

  async execute(context) {
    const { checkoutKey } = context.input;
    const keyRecord = await context.store.get('commandKeys', checkoutKey);
    if (keyRecord) {
      return keyRecord.name === 'checkout' ? getStoredResult(keyRecord, keyRecord.requestHash) : NOT_CHARGED;
    }

    storeResult(context, { key: checkoutKey, name: 'checkout', requestHash: 'cancelled', result: NOT_CHARGED });
    return NOT_CHARGED;
  },
};
