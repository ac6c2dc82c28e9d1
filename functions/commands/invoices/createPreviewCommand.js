import { pick } from 'remeda';
import { summarizePosting } from '../../domain/invoices/postingEffects.js';

async function describeEffects(store, posting) {
  const effects = summarizePosting(posting);
  const addRecordFields = (items, { collection, idField, fieldNames }) =>
    Promise.all(
      items.map(async (item) => ({ ...item, ...pick(await store.get(collection, item[idField]), fieldNames) })),
    );
  const [stock, cards, pay] = await Promise.all([
    addRecordFields(effects.stock, { collection: 'products', idField: 'productId', fieldNames: ['name', 'unit'] }),
    addRecordFields(effects.cards, { collection: 'cards', idField: 'cardId', fieldNames: ['name', 'kind'] }),
    addRecordFields(effects.pay, { collection: 'staff', idField: 'staffId', fieldNames: ['name'] }),
  ]);
  return { ...effects, stock, cards, pay };
}

/**
 * Derives from a command with a `loadPlan` method the query that describes its plan without committing it.
 * The preview runs on the server because a manager may not read the commission records that a plan needs.
 */
export function createPreviewCommand({ schema, permission, listPrefetchIds, loadPlan }) {
  return {
    schema: schema.omit({ reason: true }),
    permission,
    listPrefetchIds,
    isQuery: true,

    async execute(context) {
      const { posting, creditNote = null } = await loadPlan(context);
      return { id: context.input.id, creditNote, effects: await describeEffects(context.store, posting) };
    },
  };
}
