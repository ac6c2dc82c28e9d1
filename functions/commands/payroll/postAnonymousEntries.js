import { commitPosting } from '../../pipeline/commitPosting.js';

/**
 * Posts `cashEntries` and returns their ids. Managers read the cash book, so the entries carry no reference to the
 * payee: the payroll or advance stores the ids instead.
 */
export async function postAnonymousEntries(context, { kind, label, cashEntries }) {
  const entries = cashEntries.map((entry) => ({ ...entry, id: context.store.createId() }));
  await commitPosting(context, { event: kind, source: { kind, id: null, label }, cashEntries: entries });
  return entries.map((entry) => entry.id);
}
