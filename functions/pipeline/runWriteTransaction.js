// Tills contend for the invoice counter, and the SDK's default of 5 attempts fails under a burst.
const MAX_ATTEMPTS = 20;
const MAX_RESTART_COUNT = 5;
// A query that lost a lock can be resent on its aborted transaction, and the SDK does not retry the resulting error.
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/** Runs `operation(transaction)` atomically, and again whenever it loses a conflict. */
export async function runWriteTransaction(db, operation) {
  for (let restartCount = 0; ; restartCount += 1) {
    try {
      return await db.runTransaction(operation, { maxAttempts: MAX_ATTEMPTS });
    } catch (error) {
      if (!error.message.includes(CLOSED_TRANSACTION_MESSAGE) || restartCount === MAX_RESTART_COUNT) throw error;
    }
  }
}
