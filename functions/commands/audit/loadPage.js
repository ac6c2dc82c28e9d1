/**
 * Resolves to `{ records, cursor, nextCursor, totalCount }`. Both cursors are record ids, and only the first page has
 * a `totalCount`.
 */
export async function loadPage(store, descriptor) {
  const { collection, where, startAfter, limit } = descriptor;
  const records = await store.query(descriptor);
  const nextCursor = records.length === limit ? records.at(-1).id : null;
  if (startAfter) return { records, cursor: startAfter.at(-1), nextCursor, totalCount: null };

  const totalCount = nextCursor ? (await store.aggregate({ collection, where })).count : records.length;
  return { records, cursor: null, nextCursor, totalCount };
}

export function loadPageById(store, { collection, cursor, limit }) {
  return loadPage(store, { collection, orderBy: [['__name__']], startAfter: cursor && [cursor], limit });
}
