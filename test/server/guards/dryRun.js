import { randomUUID } from 'node:crypto';
import { WriteBatch } from 'firebase-admin/firestore';
import { createFunctions } from '../../../functions/createFunctions.js';
import { getCommandName } from './inputs/index.js';

const WRITE_METHODS = ['create', 'set', 'update', 'delete'];

export const ACCEPTED = 'accepted';

/** An outcome is `ACCEPTED`, the `reason` of a refusal, or the Error that a client would see as `internal`. */
export function isRefusal(outcome) {
  return typeof outcome === 'string' && outcome !== ACCEPTED;
}

/** Calls the salon's Cloud Functions in this process. Both methods resolve to the outcome. */
export function createFunctionClient(salon) {
  const functions = createFunctions(salon.dependencies);
  const callFunction = (name, data, auth) =>
    functions[name].run({ auth, data }).then(
      () => ACCEPTED,
      (error) => error.details?.reason ?? error,
    );
  const runCase = (caseName, input, alias) =>
    callFunction('runCommand', { name: getCommandName(caseName), key: randomUUID(), input }, salon.getAuth(alias));
  return { callFunction, runCase };
}

/**
 * Resolves to the `result` of `operation()` and its `sideEffects`: document paths, messages and tasks. The SDK validates
 * each write, which is then discarded, so that one salon serves every test. Transactions write through WriteBatch too.
 */
export async function runDry(salon, operation) {
  const { dependencies, sentMessages, queuedTasks } = salon;
  const writtenPaths = [];
  const spies = WRITE_METHODS.map((methodName) => {
    const addWrite = WriteBatch.prototype[methodName];
    return jest.spyOn(WriteBatch.prototype, methodName).mockImplementation(function discardWrite(ref, ...rest) {
      addWrite.call(dependencies.db.batch(), ref, ...rest);
      writtenPaths.push(ref.path);
      return this;
    });
  });
  sentMessages.length = 0;
  queuedTasks.length = 0;

  try {
    return { result: await operation(), sideEffects: [...writtenPaths, ...sentMessages, ...queuedTasks] };
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
