import { ACCESS_TABLE } from './accessTable.js';
import { createRulesEnvironment, EFFECTIVE_ROLES, isAllowed } from './rulesEnvironment.js';

const OTHER_STAFF_ID = 'colleague';

let environment;
beforeAll(async () => {
  environment = await createRulesEnvironment();
  const { salon, callers } = environment;
  const staffIds = new Set([OTHER_STAFF_ID, ...Object.values(callers).map((caller) => caller.staffId)]);
  const batch = salon.ref.firestore.batch();
  for (const { collection } of ACCESS_TABLE) {
    staffIds.forEach((staffId) =>
      batch.set(salon.ref.collection(collection).doc(staffId), { staffId }, { merge: true }),
    );
  }
  await batch.commit();
});
afterAll(() => environment.cleanUp());

describe.each(Object.entries(EFFECTIVE_ROLES))('%s', (callerName, role) => {
  const getBusinessRef = () => environment.callers[callerName].db.doc(environment.salon.ref.path);

  test.each(ACCESS_TABLE)(
    'has the expected access to $collection',
    async ({ collection, readers, ownRecordReaders }) => {
      const collectionRef = getBusinessRef().collection(collection);
      const { staffId } = environment.callers[callerName];

      expect({
        getOther: await isAllowed(collectionRef.doc(OTHER_STAFF_ID).get()),
        getOwn: await isAllowed(collectionRef.doc(staffId).get()),
        list: await isAllowed(collectionRef.get()),
        create: await isAllowed(collectionRef.add({ staffId })),
        update: await isAllowed(collectionRef.doc(staffId).update({ role: 'owner' })),
        delete: await isAllowed(collectionRef.doc(staffId).delete()),
      }).toEqual({
        getOther: readers.includes(role),
        getOwn: ownRecordReaders.includes(role),
        list: readers.includes(role),
        create: false,
        update: false,
        delete: false,
      });
    },
  );

  test('reads the business only as a member', async () => {
    expect(await isAllowed(getBusinessRef().get())).toBe(role !== null);
  });

  test('cannot list businesses', async () => {
    expect(await isAllowed(getBusinessRef().parent.get())).toBe(false);
  });

  test('cannot create a business', async () => {
    expect(await isAllowed(getBusinessRef().parent.add({ subscriptionStatus: 'active' }))).toBe(false);
  });

  test.each([{ trialEndsAt: Date.UTC(2099, 0) }, { subscriptionStatus: 'active' }])(
    'cannot write %j to the business',
    async (fields) => {
      expect(await isAllowed(getBusinessRef().update(fields))).toBe(false);
    },
  );

  test.each(['accounts', 'oneTimeCodes', 'unsubscribeTokens'])('cannot read the server’s %s', async (collection) => {
    const { db, uid = 'nobody' } = environment.callers[callerName];

    expect(await isAllowed(db.collection(collection).doc(uid).get())).toBe(false);
  });
});
