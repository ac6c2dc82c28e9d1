import { HttpsError, onCall } from 'firebase-functions/https';
import { Refusal } from '../domain/refusal.js';

const STATUS_BY_REASON = {
  unauthenticated: 'unauthenticated',
  not_a_member: 'permission-denied',
  permission_denied: 'permission-denied',
  invalid_input: 'invalid-argument',
  unknown_command: 'invalid-argument',
  not_found: 'not-found',
};

/** Exposes `handler(dependencies, { auth, data })` as a callable whose refusals carry `details.reason`. */
export function createCallable(dependencies, handler, options = {}) {
  return onCall(options, async (request) => {
    try {
      return await handler(dependencies, request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const status = STATUS_BY_REASON[error.reason] ?? 'failed-precondition';
      throw new HttpsError(status, error.message, { ...error.details, reason: error.reason });
    }
  });
}
