import assert from 'node:assert';
import { partition, sortBy } from 'remeda';
import { Refusal } from '../../functions/domain/refusal.js';
import { acceptsCommand, applyCommand } from './model/index.js';

/** Reads what the model cannot predict and the reply omits: generated ids, and the split of a refund. */
const LOAD_DETAILS_BY_COMMAND = {
  async checkout(salon, { lines }, { id }) {
    if (!lines.some((line) => line.kind === 'card')) return { cardIdsByLine: lines.map(() => []) };
    const invoice = await salon.getRecord('invoices', id);
    return { cardIdsByLine: invoice.lines.map((line) => line.issuedCardIds) };
  },
  refundInvoice: async (salon, _input, { id }) => ({ creditNote: await salon.getRecord('creditNotes', id) }),
  async importRows(salon, { rows }) {
    const importedRows = await Promise.all(rows.map((row) => salon.getRecord('importedRows', row.fingerprint)));
    return { recordIds: importedRows.map((row) => row.recordId) };
  },
};

/** Resolves to an outcome, `{ request, result }` or `{ request, refusal }`. Any other error is a violation. */
export async function sendRequest(run, request) {
  const { name, input, callerId, key } = request;
  try {
    const result = await run.salon.runCommand(name, input, { as: callerId, key });
    run.acceptedKeys.add(key);
    return { request, result };
  } catch (error) {
    if (error instanceof Refusal) return { request, refusal: error };
    throw new Error(`${name} threw ${error}; request=${JSON.stringify(request)}`, { cause: error });
  }
}

async function sortByCommitTime(salon, outcomes) {
  if (outcomes.length < 2) return outcomes;
  const keys = salon.ref.collection('commandKeys');
  const keyDocuments = await Promise.all(outcomes.map(({ request }) => keys.doc(request.key).get()));
  return sortBy(outcomes, (outcome) => keyDocuments[outcomes.indexOf(outcome)].createTime.valueOf());
}

/**
 * Applies the `outcomes` of concurrent requests to the model in commit order. The model must accept each accepted
 * request at its position, and refuse each refused request at some position.
 */
export async function recordOutcomes({ salon, state, acceptedOutcomes, refusedOutcomes }, outcomes) {
  const [refused, accepted] = partition(outcomes, (outcome) => 'refusal' in outcome);
  const isAcceptedByModel = ({ request }) => acceptsCommand(state, request);
  let unexplainedRefusals = refused.filter(isAcceptedByModel);

  for (const { request, result } of await sortByCommitTime(salon, accepted)) {
    assert(acceptsCommand(state, request), `Expected a refusal of request=${JSON.stringify(request)}`);
    const details = await LOAD_DETAILS_BY_COMMAND[request.name]?.(salon, request.input, result);
    applyCommand(state, request, { ...result, ...details });
    unexplainedRefusals = unexplainedRefusals.filter(isAcceptedByModel);
  }

  for (const { request, refusal } of unexplainedRefusals) {
    assert.fail(`${refusal.message}; expected success of request=${JSON.stringify(request)}`);
  }
  acceptedOutcomes.push(...accepted);
  refusedOutcomes.push(...refused);
}
