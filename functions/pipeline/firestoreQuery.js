export function toRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

/**
 * Builds a query under `parentRef` from a descriptor, the same plain object that the app uses:
 * `{ collection, where: [[field, operator, value]], orderBy: [[field, direction]], startAfter, endAt, limit, select }`.
 */
export function buildQuery(parentRef, { collection, where = [], orderBy = [], startAfter, endAt, limit, select }) {
  let query = parentRef.collection(collection);
  for (const condition of where) query = query.where(...condition);
  for (const order of orderBy) query = query.orderBy(...order);
  if (startAfter) query = query.startAfter(...startAfter);
  if (endAt) query = query.endAt(...endAt);
  if (limit) query = query.limit(limit);
  return select ? query.select(...select) : query;
}

/** Yields the results of an Admin SDK query in pages of snapshots, so that memory use stays bounded. */
export async function* iteratePages(query, pageSize = 500) {
  let pageQuery = query.limit(pageSize);
  for (;;) {
    const { docs } = await pageQuery.get();
    if (docs.length > 0) yield docs;
    if (docs.length < pageSize) return;
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
