import { compareCounts } from './mismatches.js';

/** `previous` is the record before `record` in number order, or null. Both a gap and a repeat are mismatches. */
export function listNumberMismatches(record, previous) {
  return compareCounts('number', { stored: record.number, expected: (previous?.number ?? 0) + 1 });
}

/** Detects records that are missing from the end of a sequence. Both arguments are null until its first record. */
export function listCounterMismatches(counter, lastRecord) {
  return compareCounts('lastNumber', { stored: counter?.value ?? 0, expected: lastRecord?.number ?? 0 });
}
