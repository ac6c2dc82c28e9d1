import { mapValues } from 'remeda';
import { createCallable } from '../pipeline/createCallable.js';
import { createBusiness } from './createBusiness.js';
import { declineInvitation } from './declineInvitation.js';
import { deleteAccount } from './deleteAccount.js';
import { deleteBusiness } from './deleteBusiness.js';
import { listBusinesses } from './listBusinesses.js';
import { requestCode } from './requestCode.js';
import { requestDeletionCode } from './requestDeletionCode.js';
import { restoreBusiness } from './restoreBusiness.js';
import { switchBusiness } from './switchBusiness.js';
import { verifyCode } from './verifyCode.js';

export const AUTH_HANDLERS = {
  requestCode,
  verifyCode,
  createBusiness,
  switchBusiness,
  listBusinesses,
  declineInvitation,
  requestDeletionCode,
  deleteAccount,
  deleteBusiness,
  restoreBusiness,
};

export function createAuthFunctions(dependencies) {
  return mapValues(AUTH_HANDLERS, (handler) => createCallable(dependencies, handler));
}
