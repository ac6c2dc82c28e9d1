import { saveServiceSchema } from '../../domain/services/schemas.js';
import { planService } from '../../domain/services/serviceRecord.js';
import { logPriceChange } from './logPriceChange.js';

export default {
  schema: saveServiceSchema,
  permission: 'manageServices',

  async execute(context) {
    const { store, input } = context;
    const { id: existingId, ...fields } = input;
    const productIds = (fields.consumables ?? []).map((consumable) => consumable.productId);
    const [existing] = await Promise.all([
      store.getIfGiven('services', existingId),
      store.getMany('products', productIds),
      store.getMany('rooms', fields.roomIds ?? []),
    ]);

    const id = existingId ?? store.createId();
    const service = planService({ existing, fields });
    store.set('services', id, service);
    logPriceChange(context, { kind: 'service', existing, updated: service });
    return { id };
  },
};
