// Thunks that share one Firestore listener among all the components that show a query.
import { watchQuery } from '../services/firestoreReads';
import { loadQueryResult, saveQueryResult } from '../services/offlineCache';
import {
  evictResult,
  markDisconnected,
  restoreResult,
  selectQueryEntry,
  storeError,
  storeResult,
} from './queryCacheSlice';
import { selectScope, selectUser } from './sessionSlice';

// Results outlive their listeners so that a revisited screen paints at once. This bounds their memory.
const MAX_IDLE_RESULT_COUNT = 80;

/** The thunks' extra argument: listeners by scope and query key, and the keys of results with no listener. */
export function createQueryRegistry() {
  return { listeners: new Map(), idleQueryKeys: new Set() };
}

/** Returns the function that stops the listener. */
const startListener = (queryKey) => (dispatch, getState) => {
  const descriptor = JSON.parse(queryKey);
  const scope = selectScope(getState());
  const isScopeCurrent = () => selectScope(getState()) === scope;

  if (selectQueryEntry(getState(), queryKey)?.error) dispatch(evictResult({ queryKey }));
  if (descriptor.persist && selectQueryEntry(getState(), queryKey)?.data === undefined) {
    loadQueryResult(scope, queryKey).then((result) => {
      if (result && isScopeCurrent()) dispatch(restoreResult({ queryKey, ...result }));
    });
  }

  return watchQuery(selectUser(getState()), descriptor, {
    onData(data) {
      if (!isScopeCurrent()) return;
      dispatch(storeResult({ queryKey, data }));
      if (descriptor.persist) saveQueryResult(scope, { queryKey, data, isPinned: descriptor.persist === 'pinned' });
    },
    onDisconnect() {
      if (isScopeCurrent()) dispatch(markDisconnected({ queryKey }));
    },
    onError({ code }) {
      const reason = code === 'permission-denied' ? 'permission_denied' : 'query_failed';
      if (isScopeCurrent()) dispatch(storeError({ queryKey, error: { reason, details: { code } } }));
    },
  });
};

const markResultIdle =
  (queryKey) =>
  (dispatch, _getState, { idleQueryKeys }) => {
    // Deleting first moves a known key to the end of the eviction order.
    idleQueryKeys.delete(queryKey);
    idleQueryKeys.add(queryKey);
    if (idleQueryKeys.size <= MAX_IDLE_RESULT_COUNT) return;
    const [oldestQueryKey] = idleQueryKeys;
    idleQueryKeys.delete(oldestQueryKey);
    dispatch(evictResult({ queryKey: oldestQueryKey }));
  };

/** Caches a result that has no listener, such as a callable's. */
export const cacheIdleResult = (queryKey, data) => (dispatch) => {
  dispatch(storeResult({ queryKey, data }));
  dispatch(markResultIdle(queryKey));
};

function getListenerKey(state, queryKey) {
  return `${selectScope(state)}/${queryKey}`;
}

/** Returns the function that unsubscribes. */
export const subscribeToQuery =
  (queryKey) =>
  (dispatch, getState, { listeners, idleQueryKeys }) => {
    const listenerKey = getListenerKey(getState(), queryKey);
    const listener = listeners.get(listenerKey) ?? {
      queryKey,
      subscriberCount: 0,
      stop: dispatch(startListener(queryKey)),
    };
    listeners.set(listenerKey, listener);
    listener.subscriberCount += 1;
    idleQueryKeys.delete(queryKey);

    function releaseListener() {
      listener.subscriberCount -= 1;
      if (listener.subscriberCount > 0) return;
      listener.stop();
      listeners.delete(listenerKey);
      if (listenerKey === getListenerKey(getState(), queryKey)) dispatch(markResultIdle(queryKey));
    }
    // Deferred, so that a component that subscribes in the same commit takes the listener over without a new read.
    return () => queueMicrotask(releaseListener);
  };

export const restartQuery =
  (queryKey) =>
  (dispatch, getState, { listeners }) => {
    const listener = listeners.get(getListenerKey(getState(), queryKey));
    if (!listener) return;
    listener.stop();
    listener.stop = dispatch(startListener(queryKey));
  };
