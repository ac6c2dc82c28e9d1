/** Drops each reversal together with the record that it reverses. */
export function listLiveRecords(records) {
  const reversedIds = new Set(records.map((record) => record.reversesId));
  return records.filter((record) => !record.reversesId && !reversedIds.has(record.id));
}
