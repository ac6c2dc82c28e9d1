import { Refusal } from '../../domain/refusal.js';
import { MAX_PARKED_CARTS, parkCartSchema } from '../../domain/sale/schemas.js';
import { listSaleRecordIds, loadSaleFacts } from './loadSaleFacts.js';

export default {
  schema: parkCartSchema,
  permission: 'manageSales',
  listPrefetchIds: listSaleRecordIds,

  async execute(context) {
    const { store, caller, input, now } = context;
    const [parkedCarts, facts] = await Promise.all([
      store.query({ collection: 'parkedCarts', select: [], limit: MAX_PARKED_CARTS }),
      // Refuses a cart that names a missing record, which no till could open.
      loadSaleFacts(context),
    ]);
    if (input.id && !parkedCarts.some((cart) => cart.id === input.id)) throw new Refusal('parked_cart_gone');
    if (!input.id && parkedCarts.length >= MAX_PARKED_CARTS) {
      throw new Refusal('too_many_parked_carts', { limit: MAX_PARKED_CARTS });
    }

    const id = input.id ?? store.createId();
    store.set('parkedCarts', id, {
      customerId: facts.customerId,
      lines: input.lines,
      voucherCode: input.voucherCode ?? null,
      parkedAt: now,
      byStaffId: caller.id,
    });
    return { id };
  },
};
