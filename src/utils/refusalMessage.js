import REFUSAL_MESSAGES from '../constants/refusals';

const FALLBACK_MESSAGE = 'Something went wrong. Try again in a moment.';

/** Returns the user-facing text for a Refusal, or a general one for any other error. */
export function getRefusalMessage(error, business) {
  const message = REFUSAL_MESSAGES[error.reason] ?? FALLBACK_MESSAGE;
  return typeof message === 'function' ? message(error.details, business) : message;
}

/** Lists `{ field, message }` for each form field that a Refusal names. */
export function listFieldIssues(error, business) {
  if (error.details?.issues) return error.details.issues;
  return error.details?.field ? [{ field: error.details.field, message: getRefusalMessage(error, business) }] : [];
}
