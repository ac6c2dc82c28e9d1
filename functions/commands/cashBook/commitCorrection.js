import { assertCorrectable, getReversalId, planCorrection } from '../../domain/cashBook/correction.js';
import { formatMoney } from '../../domain/money/amountText.js';
import { commitPosting } from '../../pipeline/commitPosting.js';
import { logActivity } from '../../pipeline/logActivity.js';

/**
 * Reverses the entry `input.id` with the rest of its group, and posts `replacementEntries`.
 * Returns the id of the replacement, or of the reversal when there is none.
 */
export async function commitCorrection(context, replacementEntries) {
  const { store, business, input, now } = context;
  const { id, reason } = input;
  const [entry, reversal] = await Promise.all([
    store.getRequired('cashEntries', id),
    store.get('cashEntries', getReversalId(id)),
  ]);
  assertCorrectable({ entry, reversal });

  const entries = await store.query({ collection: 'cashEntries', where: [['groupId', '==', entry.groupId]] });
  await commitPosting(context, planCorrection({ entries, replacementEntries, reason, now }));
  logActivity(context, {
    action: 'correction',
    summary: `Corrected a cash entry: ${entry.category}, ${formatMoney(entry.amount, business)}`,
    reason,
    source: { kind: 'cashEntry', id },
  });
  return { id: replacementEntries[0]?.id ?? getReversalId(id) };
}
