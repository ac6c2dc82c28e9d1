// Query results saved for offline reading. Android's AsyncStorage holds 6 MB and cannot read a value over 2 MB,
// so results are split into chunks, and the total leaves room for the clock queue.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { partition, range, takeWhile } from 'remeda';
import { getSalonDataKey, readStoredValue, writeStoredValue } from './deviceStorage';

const MAX_CHUNK_LENGTH = 150_000;
const MAX_RESULT_LENGTH = 1_200_000;
const MAX_TOTAL_LENGTH = 1_800_000;
const MAX_RESULT_COUNT = 100;

// Each operation reads or rewrites the manifest, so they run one at a time.
let lastOperation = Promise.resolve();

function enqueueOperation(operation) {
  lastOperation = lastOperation.then(operation).catch((error) => console.warn('Offline cache failed', error));
  return lastOperation;
}

function listChunkKeys(scope, { queryKey, length }) {
  const chunkCount = Math.ceil(length / MAX_CHUNK_LENGTH);
  return range(0, chunkCount).map((index) => getSalonDataKey(scope, `query/${queryKey}/${index}`));
}

function takeWithinLength(items, maxLength, getLength) {
  let totalLength = 0;
  return takeWhile(items, (item) => (totalLength += getLength(item)) <= maxLength);
}

function serializeResult(data) {
  if (!Array.isArray(data)) return JSON.stringify({ data, isPartial: false });
  const records = takeWithinLength(data, MAX_RESULT_LENGTH, (record) => JSON.stringify(record).length);
  return JSON.stringify({ data: records, isPartial: records.length < data.length });
}

async function readManifest(scope) {
  return (await readStoredValue(getSalonDataKey(scope, 'manifest'))) ?? [];
}

/** Saves a result, and evicts the least recently saved ones that are not pinned. */
export function saveQueryResult(scope, { queryKey, data, isPinned }) {
  return enqueueOperation(async () => {
    const json = serializeResult(data);
    const newEntry = { queryKey, length: json.length, isPinned };
    const oldEntries = await readManifest(scope);
    const candidates = [newEntry, ...oldEntries.filter((entry) => entry.queryKey !== queryKey)];
    const byPriority = partition(candidates, (entry) => entry.isPinned)
      .flat()
      .slice(0, MAX_RESULT_COUNT);
    const keptEntries = takeWithinLength(byPriority, MAX_TOTAL_LENGTH, (entry) => entry.length);

    const staleEntries = oldEntries.filter((entry) => !keptEntries.includes(entry));
    for (const entry of staleEntries) await AsyncStorage.multiRemove(listChunkKeys(scope, entry));
    if (keptEntries.includes(newEntry)) {
      const getChunk = (index) => json.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
      await AsyncStorage.multiSet(listChunkKeys(scope, newEntry).map((key, index) => [key, getChunk(index)]));
    }
    await writeStoredValue(getSalonDataKey(scope, 'manifest'), keptEntries);
  });
}

/** Resolves to `{ data, isPartial }`, or undefined when the query was not saved. */
export function loadQueryResult(scope, queryKey) {
  return enqueueOperation(async () => {
    const savedEntry = (await readManifest(scope)).find((entry) => entry.queryKey === queryKey);
    if (!savedEntry) return undefined;
    const chunks = await AsyncStorage.multiGet(listChunkKeys(scope, savedEntry));
    return JSON.parse(chunks.map(([, chunk]) => chunk).join(''));
  });
}
