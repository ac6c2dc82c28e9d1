import { signInWithToken } from '../../src/services/authSession';
import { evictResult } from '../../src/store/queryCacheSlice';

function evictIdleQueries(dispatch, _getState, { idleQueryKeys }) {
  idleQueryKeys.forEach((queryKey) => dispatch(evictResult({ queryKey })));
  idleQueryKeys.clear();
}

/** Exposes what the browser tests and the benchmark call from outside the page. */
export function installAutomationHooks(store) {
  Object.assign(globalThis, { signInWithToken, evictIdleQueries: () => store.dispatch(evictIdleQueries) });
}
