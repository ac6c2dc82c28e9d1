import { planCardTemplate } from '../../domain/offers/offerRecords.js';
import { saveCardTemplateSchema } from '../../domain/offers/schemas.js';
import { logPriceChange } from '../services/logPriceChange.js';

export default {
  schema: saveCardTemplateSchema,
  permission: 'manageSales',
  listPrefetchIds: ({ input }) => ({ cardTemplates: [input.id], services: [input.serviceId] }),

  async execute(context) {
    const { store, input } = context;
    const { id: existingId, ...fields } = input;
    const [existing] = await Promise.all([
      store.getIfGiven('cardTemplates', existingId),
      store.getIfGiven('services', fields.serviceId),
    ]);

    const id = existingId ?? store.createId();
    const template = planCardTemplate({ existing, fields });
    store.set('cardTemplates', id, template);
    logPriceChange(context, { kind: 'cardTemplate', existing, updated: template });
    return { id };
  },
};
