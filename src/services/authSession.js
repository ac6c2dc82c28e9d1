import { getAuth, onIdTokenChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { callFunction } from './callables';
import { readStoredValue, writeStoredValue } from './deviceStorage';

const STORED_USER_KEY = 'sessionUser';

async function readSessionUser(firebaseUser) {
  const { uid, email } = firebaseUser;
  // An expired token cannot be refreshed offline, so the last known claims stand in for it.
  const claims = await firebaseUser.getIdTokenResult().then(
    (tokenResult) => tokenResult.claims,
    () => readStoredValue(STORED_USER_KEY),
  );
  return {
    uid,
    email,
    businessId: claims?.businessId ?? null,
    staffId: claims?.staffId ?? null,
    role: claims?.role ?? null,
  };
}

/** Calls `onChange` with `{ uid, email, businessId, staffId, role }`, or null when signed out. */
export function watchSessionUser(onChange) {
  return onIdTokenChanged(getAuth(), async (firebaseUser) => {
    const user = firebaseUser && (await readSessionUser(firebaseUser));
    if (firebaseUser !== getAuth().currentUser) return;
    onChange(user);
    await writeStoredValue(STORED_USER_KEY, user);
  });
}

export async function signInWithToken(token) {
  await signInWithCustomToken(getAuth(), token);
}

/** Signs in with fresh claims for `businessId`. This also accepts an invitation, and picks up a changed role. */
export async function switchBusiness(businessId) {
  const { token } = await callFunction('switchBusiness', { businessId });
  await signInWithToken(token);
}

export function signOutUser() {
  return signOut(getAuth());
}
