import { saveServiceSchema } from '../../domain/services/schemas.js';
import { planService } from '../../domain/services/serviceRecord.js';
import { logPriceChange } from './logPriceChange.js';

function listProductIds({ consumables }) {
  return (consumables ?? []).map((consumable) => consumable.productId);
}

export default {
  schema: saveServiceSchema,
  permission: 'manageServices',
  listPrefetchIds: ({ input }) => ({
    services: [input.id],
    products: listProductIds(input),
    rooms: input.roomIds ?? [],
  }),

  async execute(context) {
    const { store, input } = context;
    const { id: existingId, ...fields } = input;
    const [existing] = await Promise.all([
      store.getIfGiven('services', existingId),
      store.getMany('products', listProductIds(fields)),
      store.getMany('rooms', fields.roomIds ?? []),
    ]);

    const id = existingId ?? store.createId();
    const service = planService({ existing, fields });
    store.set('services', id, service);
    logPriceChange(context, { kind: 'service', existing, updated: service });
    return { id };
  },
};
