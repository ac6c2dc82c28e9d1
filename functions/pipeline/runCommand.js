import { z } from 'zod';
import { COMMANDS } from '../commands/index.js';
import { commandKeySchema } from '../domain/fieldSchemas.js';
import { assertPermission } from '../domain/permissions.js';
import { parseInput, Refusal } from '../domain/refusal.js';
import { isReadOnly } from '../domain/subscription/status.js';
import { getDay } from '../domain/time/zonedTime.js';
import { runWithCurrentFormat } from '../migrations/currentFormat.js';
import { readBusinessSnapshot, runBusinessTransaction } from './BusinessStore.js';
import { getStoredResult, hashRequest, storeResult } from './idempotency.js';
import { getStaffClaims, loadMembership } from './loadMembership.js';

const requestSchema = z.strictObject({
  name: z.string().max(100),
  key: commandKeySchema,
  input: z.unknown().optional(),
});

/** Caches the records that the input names, so that they share the round trip that loads the caller. */
async function prefetchRecords({ store, claims, command, input }) {
  return store.prefetch(command.listPrefetchIds?.({ input, callerId: claims.staffId }) ?? {});
}

async function createContext(request) {
  const { dependencies, store, claims, command, input } = request;
  const [{ business, caller }] = await Promise.all([loadMembership(store, claims), prefetchRecords(request)]);
  assertPermission(caller, command.permission);
  const now = dependencies.getNow();
  return { dependencies, store, business, caller, input, now, today: getDay(now, business.timezone) };
}

async function assertWritable(command, context) {
  if (!isReadOnly(context.business, context.now)) return;
  if (!(await command.isAllowedWhenReadOnly?.(context))) throw new Refusal('read_only');
}

async function executeOnce({ name, key, ...request }) {
  const { store, claims, command, input } = request;
  const [context, keyRecord] = await Promise.all([createContext(request), store.get('commandKeys', key)]);

  const requestHash = hashRequest({ name, input, staffId: claims.staffId });
  if (keyRecord) return { result: getStoredResult(keyRecord, requestHash), callbacks: [] };
  await assertWritable(command, context);

  const callbacks = [];
  const result = await command.execute({ ...context, afterCommit: (callback) => callbacks.push(callback) });
  storeResult(context, { key, name, requestHash, result });
  return { result, callbacks };
}

async function handleRequest(dependencies, claims, data) {
  const { name, key, input } = parseInput(requestSchema, data);
  if (!Object.hasOwn(COMMANDS, name)) throw new Refusal('unknown_command', { name });

  const command = COMMANDS[name];
  const request = { dependencies, claims, command, input: parseInput(command.schema, input ?? {}) };
  if (command.isQuery) {
    return readBusinessSnapshot(dependencies.db, claims.businessId, async (store) =>
      command.execute(await createContext({ ...request, store })),
    );
  }

  const { result, callbacks } = await runBusinessTransaction(dependencies.db, claims.businessId, (store) =>
    executeOnce({ ...request, store, name, key }),
  );
  const callbackResults = await Promise.all(callbacks.map((callback) => callback()));
  return Object.assign(result, ...callbackResults);
}

/** Runs one command for the signed-in staff member. docs/architecture.md describes a command's fields. */
export async function runCommand(dependencies, { auth, data }) {
  const claims = getStaffClaims(auth);
  return runWithCurrentFormat(dependencies.db, claims.businessId, () => handleRequest(dependencies, claims, data));
}
