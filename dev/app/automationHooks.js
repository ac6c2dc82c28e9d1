import { mapValues } from 'remeda';
import { signInWithToken } from '../../src/services/authSession';
import { hideToast } from '../../src/store/feedback';
import * as benchmarkHooks from './benchmarkHooks';

/** Exposes what the browser tests and the benchmark call from outside the page. */
export function installAutomationHooks(store) {
  const boundHooks = mapValues(benchmarkHooks, (thunk) => () => store.dispatch(thunk));
  Object.assign(globalThis, { signInWithToken, hideToast, ...boundHooks });
}
