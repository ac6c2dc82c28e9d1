// The rate limits on one-time codes, per e-mail address and per network, as transitions of a stored state.
import { Refusal } from '../refusal.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_CONSECUTIVE_FAILURES = 5;
const MAX_DAILY_REQUESTS = 20;
const MAX_DAILY_FAILURES = 20;
// A salon's whole staff, or many customers of a mobile carrier, share one IP address.
const MAX_HOURLY_NETWORK_REQUESTS = 100;

const INITIAL_STATE = { code: null, consecutiveFailureCount: 0, lockedUntil: 0, windowEndsAt: 0 };

/** Starts a new 24-hour window for the daily counters once the previous one has ended. */
function getCurrentState(storedState, now) {
  const state = storedState ?? INITIAL_STATE;
  if (now < state.windowEndsAt) return state;
  return { ...state, windowEndsAt: now + DAY_MS, dailyRequestCount: 0, dailyFailureCount: 0 };
}

function createLockRefusal(state, now) {
  return new Refusal('address_locked', { retryAfterMs: state.lockedUntil - now });
}

function recordFailure(state, now) {
  const consecutiveFailureCount = state.consecutiveFailureCount + 1;
  const dailyFailureCount = state.dailyFailureCount + 1;
  const isDailyLimitReached = dailyFailureCount >= MAX_DAILY_FAILURES;
  if (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES && !isDailyLimitReached) {
    return { ...state, consecutiveFailureCount, dailyFailureCount };
  }
  const lockedUntil = Math.max(now + LOCK_DURATION_MS, isDailyLimitReached ? state.windowEndsAt : 0);
  return { ...state, consecutiveFailureCount: 0, dailyFailureCount, lockedUntil };
}

/** Returns the state in which `hashedCode` replaces any earlier code. The failure counters are kept. */
export function planCodeRequest({ storedState, hashedCode, now }) {
  const state = getCurrentState(storedState, now);
  if (now < state.lockedUntil) throw createLockRefusal(state, now);
  if (state.dailyRequestCount >= MAX_DAILY_REQUESTS) {
    throw new Refusal('code_limit_reached', { retryAfterMs: state.windowEndsAt - now });
  }
  const code = { ...hashedCode, expiresAt: now + CODE_LIFETIME_MINUTES * MINUTE_MS };
  return { ...state, code, dailyRequestCount: state.dailyRequestCount + 1 };
}

/** Returns a network's `{ requestCount, windowEndsAt }` after one more request. */
export function planNetworkRequest({ storedState, now }) {
  if (!storedState || now >= storedState.windowEndsAt) return { requestCount: 1, windowEndsAt: now + HOUR_MS };
  const { requestCount, windowEndsAt } = storedState;
  if (requestCount >= MAX_HOURLY_NETWORK_REQUESTS) {
    throw new Refusal('network_limit_reached', { retryAfterMs: windowEndsAt - now });
  }
  return { requestCount: requestCount + 1, windowEndsAt };
}

/**
 * Returns `{ state }`, plus `refusal` for a failed attempt. That refusal is returned instead of thrown because
 * the caller must first commit the state that counts the failure.
 */
export function planCodeAttempt({ storedState, isHashEqual, now }) {
  const state = getCurrentState(storedState, now);
  if (now < state.lockedUntil) throw createLockRefusal(state, now);
  if (isHashEqual && now < state.code.expiresAt) return { state: { ...state, code: null, consecutiveFailureCount: 0 } };

  const failedState = recordFailure(state, now);
  const isLocked = now < failedState.lockedUntil;
  const refusal = isLocked ? createLockRefusal(failedState, now) : new Refusal('code_invalid', { field: 'code' });
  return { state: failedState, refusal };
}
