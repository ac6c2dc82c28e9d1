/**
 * An expected rejection of a request. `reason` is a stable code that the app maps to user-facing text.
 * `details.field` attaches that text to a form field; `details.canOverride` lets the caller confirm and
 * resend with `override: true`.
 */
export class Refusal extends Error {
  constructor(reason, details = {}) {
    super(`Request refused: reason=${reason} details=${JSON.stringify(details)}`);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}

/** Returns `{ result }` or `{ refusal }`, for screens that preview a plan. Other errors propagate. */
export function catchRefusal(computeResult) {
  try {
    return { result: computeResult() };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}

/** Returns the parsed input, or throws `invalid_input` with one message per field path. */
export function parseInput(schema, input) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const issues = parsed.error.issues.map(({ path, message }) => ({ field: path.join('.'), message }));
  throw new Refusal('invalid_input', { issues });
}
