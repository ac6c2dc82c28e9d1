import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { mapValues } from 'remeda';
import { HOST, PORTS, PROJECT_ID } from '../../dev/environment.js';
import { createTestSalon } from '../support/testSalon.js';

/** Each kind of caller, with the role that the rules must grant it. */
export const EFFECTIVE_ROLES = {
  owner: 'owner',
  manager: 'manager',
  practitioner: 'practitioner',
  doctor: 'practitioner',
  demotedOwner: 'practitioner',
  removedOwner: null,
  otherBusinessOwner: null,
  unboundUser: null,
  customer: null,
  signedOut: null,
};

/** Adds a member whose token still claims the owner's role, while their record has `liveFields`. */
async function addFormerOwner(salon, alias, liveFields) {
  salon.staff[alias] = { ...salon.staff.owner, id: alias, userId: `${alias}-uid` };
  await salon.ref
    .collection('staff')
    .doc(alias)
    .set({ ...salon.staff[alias], ...liveFields });
}

/** Resolves to a test salon and a client for each caller, on the rules that the emulator has loaded. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: HOST, port: PORTS.firestore },
  });
  const [salon, otherSalon] = await Promise.all([createTestSalon(), createTestSalon()]);
  await addFormerOwner(salon, 'demotedOwner', { role: 'practitioner' });
  await addFormerOwner(salon, 'removedOwner', { active: false });

  const authByCaller = {
    ...mapValues(salon.staff, (_member, alias) => salon.getAuth(alias)),
    otherBusinessOwner: otherSalon.getAuth('owner'),
    unboundUser: { ...salon.getAuth('owner'), uid: 'unbound-uid' },
    customer: { uid: 'customer-uid', token: {} },
    signedOut: null,
  };
  const callers = mapValues(authByCaller, (auth) => ({
    uid: auth?.uid,
    staffId: auth?.token.staffId ?? 'none',
    db: (auth
      ? environment.authenticatedContext(auth.uid, auth.token)
      : environment.unauthenticatedContext()
    ).firestore(),
  }));
  return { salon, callers, cleanUp: () => environment.cleanup() };
}

export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
