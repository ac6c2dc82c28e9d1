// What the benchmark asks of the live-query cache. Each function is a thunk.
import { fetchQuery } from '../../src/services/firestoreReads';
import { BUSINESS_QUERY } from '../../src/services/queries/session';
import { evictResult, selectQueryEntry } from '../../src/store/queryCacheSlice';
import { selectUser } from '../../src/store/sessionSlice';

function listActiveEntries(state, listeners) {
  return [...listeners.values()].map(({ queryKey }) => selectQueryEntry(state, queryKey));
}

/** Firestore bills one read for a missing document or an empty result. */
function countReads(results) {
  return results.reduce((total, data) => total + (data?.length || 1), 0);
}

/** Only a result restored from the offline copy has `isPartial`. */
export function hasPendingQueries(_dispatch, getState, { listeners }) {
  const isPending = (entry) => !entry?.error && (entry?.data === undefined || 'isPartial' in entry);
  return listActiveEntries(getState(), listeners).some(isPending);
}

export function countActiveQueryReads(_dispatch, getState, { listeners }) {
  return countReads(listActiveEntries(getState(), listeners).map((entry) => entry.data));
}

export function evictIdleQueries(dispatch, getState, { listeners, idleQueryKeys }) {
  const activeKeys = [...listeners.values()].map(({ queryKey }) => queryKey);
  for (const queryKey of Object.keys(getState().queryCache)) {
    if (!activeKeys.includes(queryKey)) dispatch(evictResult({ queryKey }));
  }
  idleQueryKeys.clear();
}

/** Reads the queries of the screens that were left since the last eviction, all at once, with the bare SDK. */
export async function timeIdleQueries(_dispatch, getState, { idleQueryKeys }) {
  const user = selectUser(getState());
  // The other keys are those of callables and aggregations, which have floors of their own.
  const descriptors = [...idleQueryKeys].filter((queryKey) => queryKey.startsWith('{')).map((key) => JSON.parse(key));
  const startMs = performance.now();
  const results = await Promise.all(descriptors.map((descriptor) => fetchQuery(user, descriptor)));
  return { floorMs: performance.now() - startMs, readCount: countReads(results) };
}

/** Resolves to the duration of one document read, which queues behind the stream's unfinished work. */
export async function timeProbeRead(_dispatch, getState) {
  const startMs = performance.now();
  await fetchQuery(selectUser(getState()), { collection: 'customers', id: 'probe' });
  return performance.now() - startMs;
}

/** Resolves once the server has dropped every query, which a read on the same stream confirms. */
export async function stopAllListeners(_dispatch, getState, { listeners }) {
  if (listeners.size === 0) return;
  listeners.forEach((listener) => listener.stop());
  await fetchQuery(selectUser(getState()), BUSINESS_QUERY);
}
