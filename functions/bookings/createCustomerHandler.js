import { getVerifiedUser } from '../auth/users.js';
import { parseInput, Refusal } from '../domain/refusal.js';
import { readBusinessSnapshot, runBusinessTransaction } from '../pipeline/BusinessStore.js';
import { loadServerContext } from '../pipeline/loadServerContext.js';

/**
 * Builds the handler of a customer app callable. `execute` gets a command's context for `input.businessId`, with
 * `requester: { uid, email }`. Staff claims in the token are ignored.
 */
export function createCustomerHandler({ schema, isQuery = false, listPrefetchIds = () => ({}), execute }) {
  const runTransaction = isQuery ? readBusinessSnapshot : runBusinessTransaction;
  return async (dependencies, { auth, data }) => {
    const requester = getVerifiedUser(auth);
    const input = parseInput(schema, data);
    return runTransaction(dependencies.db, input.businessId, async (store) => {
      const [context] = await Promise.all([
        loadServerContext(dependencies, store),
        store.prefetch(listPrefetchIds({ input })),
      ]);
      if (context.business.deletedAt) throw new Refusal('not_found', { collection: 'businesses' });
      return execute({ ...context, requester, input });
    });
  };
}
