// Runs the descriptors in services/queries. A descriptor is a plain object, so it can serve as a cache key:
//   { collection, id }                                one document of the open business
//   { collection, where, orderBy, limit }             a list; `where` and `orderBy` are arrays of argument arrays
//   { collection, where, sumFields }                  an aggregate: `{ count, ...sums }`
//   { rootDocument: 'business' | 'user' }             the business itself, or the user's preferences
import {
  collection,
  count,
  doc,
  getAggregateFromServer,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  sum,
  where,
} from 'firebase/firestore';
import { fromKeys } from 'remeda';

function isDocumentDescriptor(descriptor) {
  return Boolean(descriptor.id ?? descriptor.rootDocument);
}

function buildReference(user, descriptor) {
  if (descriptor.rootDocument === 'user') return doc(getFirestore(), 'users', user.uid);
  const businessRef = doc(getFirestore(), 'businesses', user.businessId);
  if (descriptor.rootDocument === 'business') return businessRef;
  // An id can come from a URL, where a slash would otherwise address another path.
  if (descriptor.id) return doc(businessRef, descriptor.collection, encodeURIComponent(descriptor.id));

  return query(
    collection(businessRef, descriptor.collection),
    ...(descriptor.where ?? []).map((condition) => where(...condition)),
    ...(descriptor.orderBy ?? []).map((order) => orderBy(...order)),
    ...(descriptor.startAfter ? [startAfter(...descriptor.startAfter)] : []),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}

function toRecord(snapshot) {
  return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null;
}

/** Returns a decoder that keeps the identity of unchanged records, so that memoized rows skip rendering. */
function createListDecoder() {
  const recordsById = new Map();
  return (snapshot) => {
    for (const change of snapshot.docChanges()) {
      if (change.type === 'removed') recordsById.delete(change.doc.id);
      else recordsById.set(change.doc.id, toRecord(change.doc));
    }
    return snapshot.docs.map(({ id }) => recordsById.get(id));
  };
}

/** Passes only server-confirmed results to `onData`: offline, the SDK reports an uncached query as empty. */
export function watchQuery(user, descriptor, { onData, onDisconnect, onError }) {
  const decode = isDocumentDescriptor(descriptor) ? toRecord : createListDecoder();
  function handleSnapshot(snapshot) {
    const data = decode(snapshot);
    if (snapshot.metadata.fromCache) onDisconnect();
    else onData(data);
  }
  return onSnapshot(buildReference(user, descriptor), { includeMetadataChanges: true }, handleSnapshot, onError);
}

export async function fetchQuery(user, descriptor) {
  const reference = buildReference(user, descriptor);
  if (isDocumentDescriptor(descriptor)) return toRecord(await getDocFromServer(reference));
  if (!descriptor.sumFields) return (await getDocsFromServer(reference)).docs.map(toRecord);

  const aggregates = { count: count(), ...fromKeys(descriptor.sumFields, (field) => sum(field)) };
  return (await getAggregateFromServer(reference, aggregates)).data();
}
