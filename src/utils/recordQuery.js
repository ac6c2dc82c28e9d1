/** Narrows a result of useNamedRecords to the record `id`. Its `data` is null when there is no such record. */
export function getRecordQuery(recordsQuery, id) {
  return { ...recordsQuery, data: recordsQuery.data && (recordsQuery.byId[id] ?? null) };
}
