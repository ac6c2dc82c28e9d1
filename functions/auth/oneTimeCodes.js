import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { CODE_LENGTH, planCodeAttempt, planCodeRequest } from '../domain/auth/codeState.js';
import { composeCodeEmail } from '../domain/auth/emails.js';
import { Refusal } from '../domain/refusal.js';
import { DAY_MS } from '../domain/time/durations.js';
import { runWriteTransaction } from '../pipeline/runWriteTransaction.js';
import { hashEmail } from './users.js';

/** `purpose` is part of the hash, so that a sign-in code cannot confirm a deletion. */
function hashCode({ code, purpose, salt }) {
  return createHmac('sha256', salt).update(`${purpose}:${code}`).digest('hex');
}

/** Atomically stores the `state` that `planUpdate(storedState)` returns, and resolves to its whole result. */
function updateCodeState(db, email, planUpdate) {
  const ref = db.collection('oneTimeCodes').doc(hashEmail(email));
  return runWriteTransaction(db, async (transaction) => {
    const update = planUpdate((await transaction.get(ref)).data());
    transaction.set(ref, { ...update.state, expireAt: new Date(update.state.windowEndsAt + DAY_MS) });
    return update;
  });
}

export async function sendCode({ db, getNow, senders }, { email, purpose }) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const salt = randomUUID();
  const hashedCode = { salt, hash: hashCode({ code, purpose, salt }) };
  await updateCodeState(db, email, (storedState) => ({
    state: planCodeRequest({ storedState, hashedCode, now: getNow() }),
  }));

  const { subject, text } = composeCodeEmail({ code, purpose });
  const { error } = await senders.email.send(email, text, { subject });
  if (error === 'rejected') throw new Refusal('email_rejected', { field: 'email' });
  if (error === 'unavailable') throw new Refusal('code_not_sent');
}

/**
 * Consumes a valid code and resolves to the result of `runAction()`. If the action throws, the code is valid again,
 * so that a retry after a server fault is not reported as a wrong code.
 */
export async function redeemCode({ db, getNow }, { email, code, purpose }, runAction) {
  const { refusal, storedCode } = await updateCodeState(db, email, (storedState) => {
    const { salt, hash } = storedState?.code ?? {};
    const isHashEqual = Boolean(hash) && hash === hashCode({ code, purpose, salt });
    return { ...planCodeAttempt({ storedState, isHashEqual, now: getNow() }), storedCode: storedState?.code };
  });
  if (refusal) throw refusal;

  try {
    return await runAction();
  } catch (error) {
    await updateCodeState(db, email, (state) => ({ state: { ...state, code: state.code ?? storedCode } }));
    throw error;
  }
}
