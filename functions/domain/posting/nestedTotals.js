import { isPlainObject } from 'remeda';

// Keys include user-defined category names, so inherited properties such as `constructor` must not match.
function getOwnValue(object, key) {
  return Object.hasOwn(object, key) ? object[key] : undefined;
}

/**
 * Adds `delta` to the number at `path` in `totals`, in place. A zero or absent delta creates nothing,
 * because in a merged Firestore write an empty map would replace the stored one.
 */
export function addAtPath(totals, [key, ...restOfPath], delta) {
  if (!delta) return totals;
  const current = getOwnValue(totals, key);
  totals[key] = restOfPath.length === 0 ? (current ?? 0) + delta : addAtPath(current ?? {}, restOfPath, delta);
  return totals;
}

/** Lists every number in `totals` as a `[path, value]` pair. */
export function flattenTotals(totals, parentPath = []) {
  return Object.entries(totals).flatMap(([key, value]) => {
    if (isPlainObject(value)) return flattenTotals(value, [...parentPath, key]);
    return typeof value === 'number' ? [[[...parentPath, key], value]] : [];
  });
}

/** Sums nested totals, such as the day totals of a date range, path by path. */
export function sumNestedTotals(totalsList) {
  const sum = {};
  for (const totals of totalsList) {
    for (const [path, value] of flattenTotals(totals)) addAtPath(sum, path, value);
  }
  return sum;
}
