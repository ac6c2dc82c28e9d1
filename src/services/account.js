import { signInWithToken, signOutUser } from './authSession';
import { callFunction } from './callables';
import { resetStartLocation } from './startLocation';

async function replaceSession({ token }) {
  resetStartLocation();
  await signInWithToken(token);
}

export function requestSignInCode(email) {
  return callFunction('requestCode', { email });
}

/** Resolves to `{ token }`. */
export function verifySignInCode({ email, code }) {
  return callFunction('verifyCode', { email, code });
}

export function signOut() {
  resetStartLocation();
  return signOutUser();
}

/** Resolves to `{ businesses, invitations, deletedBusinesses }`. */
export function listBusinesses() {
  return callFunction('listBusinesses');
}

export async function createBusiness(input) {
  await replaceSession(await callFunction('createBusiness', input));
}

/** Also accepts a pending invitation to the business. */
export async function openBusiness(businessId) {
  await replaceSession(await callFunction('switchBusiness', { businessId }));
}

export function declineInvitation(businessId) {
  return callFunction('declineInvitation', { businessId });
}

/** `purpose` is `delete_account` or `delete_business`. */
export function requestDeletionCode(purpose) {
  return callFunction('requestDeletionCode', { purpose });
}

export async function deleteAccount(code) {
  await callFunction('deleteAccount', { code });
  await signOut();
}

export async function deleteBusiness(code) {
  await replaceSession(await callFunction('deleteBusiness', { code }));
}

export async function restoreBusiness(businessId) {
  await replaceSession(await callFunction('restoreBusiness', { businessId }));
}
