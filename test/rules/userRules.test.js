import { createRulesEnvironment, isAllowed } from './rulesEnvironment.js';

let environment;
beforeAll(async () => {
  environment = await createRulesEnvironment();
});
afterAll(() => environment.cleanUp());

function getManagerDocumentAs(callerName) {
  return environment.callers[callerName].db.doc(`users/${environment.callers.manager.uid}`);
}

test('a user writes their own preferences', async () => {
  expect(await isAllowed(getManagerDocumentAs('manager').set({ receiptPaper: '80mm' }))).toBe(true);
});

test.each([{ role: 'owner' }, { receiptPaper: 'letter' }])('a user cannot store %j', async (fields) => {
  expect(await isAllowed(getManagerDocumentAs('manager').set(fields))).toBe(false);
});

test.each(['owner', 'signedOut'])('%s cannot write another user’s preferences', async (callerName) => {
  expect(await isAllowed(getManagerDocumentAs(callerName).set({ receiptPaper: '80mm' }))).toBe(false);
});

test.each(['owner', 'signedOut'])('%s cannot read another user’s preferences', async (callerName) => {
  expect(await isAllowed(getManagerDocumentAs(callerName).get())).toBe(false);
});
