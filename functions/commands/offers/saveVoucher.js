import { planVoucher } from '../../domain/offers/offerRecords.js';
import { saveVoucherSchema } from '../../domain/offers/schemas.js';
import { findVoucher } from './findVoucher.js';

export default {
  schema: saveVoucherSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ vouchers: [input.id] }),

  async execute({ store, input, now }) {
    const { id: existingId, ...fields } = input;
    const [existing, voucherWithCode] = await Promise.all([
      store.getIfGiven('vouchers', existingId),
      findVoucher(store, fields.code),
    ]);

    const id = existingId ?? store.createId();
    store.set('vouchers', id, planVoucher({ existing, fields, voucherWithCode, now }));
    return { id };
  },
};
