import { buildTransferEntries } from '../../domain/cashBook/entries.js';
import { correctCashTransferSchema } from '../../domain/cashBook/schemas.js';
import { commitCorrection } from './commitCorrection.js';

export default {
  schema: correctCashTransferSchema,
  permission: 'manageCashBook',

  execute(context) {
    const { store, input, today } = context;
    if (!input.replacement) return commitCorrection(context, []);

    const entries = buildTransferEntries({ id: store.createId(), fields: input.replacement, day: today });
    return commitCorrection(context, entries);
  },
};
