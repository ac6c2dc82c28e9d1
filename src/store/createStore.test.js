import { range } from 'remeda';
import { createStore } from './createStore';
import { cacheIdleResult } from './liveQueries';
import { selectQueryEntry } from './queryCacheSlice';
import { setUser } from './sessionSlice';

const OWNER = { uid: 'user-1', businessId: 'business-1', role: 'owner' };

function createStoreWithResult(user) {
  const store = createStore();
  store.dispatch(setUser(user));
  store.dispatch(cacheIdleResult('payroll', { payable: 100 }));
  return store;
}

const getCachedPayroll = (store) => selectQueryEntry(store.getState(), 'payroll')?.data;

test('a token refresh keeps cached results', () => {
  const store = createStoreWithResult(OWNER);

  store.dispatch(setUser({ ...OWNER }));

  expect(getCachedPayroll(store)).toEqual({ payable: 100 });
});

test.each([
  ['a demotion', OWNER, { ...OWNER, role: 'manager' }],
  ['a switch of business', OWNER, { ...OWNER, businessId: 'business-2' }],
  ['a sign-out with no business open', { uid: 'user-1' }, null],
])('%s erases cached results', (_description, user, nextUser) => {
  const store = createStoreWithResult(user);

  store.dispatch(setUser(nextUser));

  expect(getCachedPayroll(store)).toBeUndefined();
});

test('the oldest idle result is evicted by 80 newer ones', () => {
  const store = createStoreWithResult(OWNER);

  range(0, 80).forEach((index) => store.dispatch(cacheIdleResult(`report/${index}`, {})));

  expect(getCachedPayroll(store)).toBeUndefined();
});
