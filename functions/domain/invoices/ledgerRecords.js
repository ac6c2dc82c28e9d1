import { groupBy, sortBy } from 'remeda';

/** Drops each reversal together with the record that it reverses. */
export function listLiveRecords(records) {
  const reversedIds = new Set(records.map((record) => record.reversesId));
  return records.filter((record) => !record.reversesId && !reversedIds.has(record.id));
}

/** Returns the groups sorted by key, so that a result does not depend on the order in which `records` were loaded. */
export function groupByFields(records, fieldNames) {
  const getKey = (record) => fieldNames.map((fieldName) => record[fieldName]).join('/');
  return Object.values(groupBy(sortBy(records, getKey), getKey));
}
