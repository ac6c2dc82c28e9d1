import DataLoader from 'dataloader';
import { AggregateField, FieldValue } from 'firebase-admin/firestore';
import { fromKeys, indexBy, isPlainObject, mapValues, omit, unique } from 'remeda';
import { Refusal } from '../domain/refusal.js';
import { buildQuery, toRecord } from './firestoreQuery.js';
import { runWriteTransaction } from './runWriteTransaction.js';

/** A value for `merge` that removes its key. */
export const DELETE_FIELD = FieldValue.delete();

function toIncrements(deltas) {
  return mapValues(deltas, (delta) => (isPlainObject(delta) ? toIncrements(delta) : FieldValue.increment(delta)));
}

/**
 * One business's documents within one transaction, as plain records with an `id`.
 * Reads by id are cached, and those started in the same tick share one round trip. Writes are buffered until
 * the end, so a read may follow a write; `get` reflects an earlier `create`, `set`, `update` or `delete`.
 */
class BusinessStore {
  #businessRef;
  #transaction;
  #loader;
  #writes = [];
  #updatedFieldsByPath = new Map();

  constructor(businessRef, transaction) {
    this.#businessRef = businessRef;
    this.#transaction = transaction;
    const loadRecords = async (refs) => (await this.#getTransaction().getAll(...refs)).map(toRecord);
    this.#loader = new DataLoader(loadRecords, { cacheKeyFn: (ref) => ref.path });
  }

  #getTransaction() {
    if (!this.#transaction) throw new Error(`Read after the transaction ended: businessId=${this.#businessRef.id}`);
    return this.#transaction;
  }

  #getRef(collection, id) {
    return this.#businessRef.collection(collection).doc(id);
  }

  #cacheRecord(ref, record) {
    this.#updatedFieldsByPath.delete(ref.path);
    this.#loader.clear(ref).prime(ref, record);
  }

  createId() {
    return this.#businessRef.parent.doc().id;
  }

  getBusiness() {
    return this.#loader.load(this.#businessRef);
  }

  /** Resolves to null when the document does not exist. */
  async get(collection, id) {
    const ref = this.#getRef(collection, id);
    const record = await this.#loader.load(ref);
    return record && { ...record, ...this.#updatedFieldsByPath.get(ref.path) };
  }

  /** Refuses with `not_found` when the document does not exist or has a `deletedAt`. */
  async getRequired(collection, id) {
    const record = await this.get(collection, id);
    if (!record || record.deletedAt) throw new Refusal('not_found', { collection, id });
    return record;
  }

  /** Resolves to null for an optional `id` that was left out; otherwise behaves as `getRequired`. */
  async getIfGiven(collection, id) {
    return id ? this.getRequired(collection, id) : null;
  }

  /** Resolves to `{ id: record }`. Null and repeated ids are skipped; the rest are required. */
  async getMany(collection, ids) {
    const records = await Promise.all(unique(ids.filter(Boolean)).map((id) => this.getRequired(collection, id)));
    return indexBy(records, (record) => record.id);
  }

  /** Caches `{ collection: ids }` in one round trip, for later reads that would wait for one another. Skips null ids. */
  async prefetch(idsByCollection) {
    const loadRecords = ([collection, ids]) => ids.filter(Boolean).map((id) => this.get(collection, id));
    await Promise.all(Object.entries(idsByCollection).flatMap(loadRecords));
  }

  /** Runs a query descriptor (see `buildQuery`) against committed data. */
  async query(descriptor) {
    const { docs } = await this.#getTransaction().get(buildQuery(this.#businessRef, descriptor));
    return docs.map(toRecord);
  }

  /** Resolves to `{ count, ...sums }` for a query descriptor with `sumFields`, without loading its documents. */
  async aggregate({ sumFields = [], ...descriptor }) {
    const fields = { count: AggregateField.count(), ...fromKeys(sumFields, (field) => AggregateField.sum(field)) };
    return (await this.#getTransaction().get(buildQuery(this.#businessRef, descriptor).aggregate(fields))).data();
  }

  /** Returns the new document's id, which is `record.id` if set. The commit fails if the document exists. */
  create(collection, { id = this.createId(), ...fields }) {
    const ref = this.#getRef(collection, id);
    this.#cacheRecord(ref, { ...fields, id });
    this.#writes.push((writer) => writer.create(ref, fields));
    return id;
  }

  set(collection, id, record) {
    const ref = this.#getRef(collection, id);
    this.#cacheRecord(ref, { ...record, id });
    this.#writes.push((writer) => writer.set(ref, omit(record, ['id'])));
  }

  /** Replaces top-level fields of an existing document. */
  update(collection, id, fields) {
    const ref = this.#getRef(collection, id);
    this.#updatedFieldsByPath.set(ref.path, { ...this.#updatedFieldsByPath.get(ref.path), ...fields });
    this.#writes.push((writer) => writer.update(ref, fields));
  }

  /** Deep-merges `fields` without a read, and creates the document if necessary. */
  merge(collection, id, fields) {
    this.#writes.push((writer) => writer.set(this.#getRef(collection, id), fields, { merge: true }));
  }

  /** Adds nested numeric `deltas` without a read, so that concurrent transactions do not conflict. */
  increment(collection, id, deltas, constantFields = {}) {
    this.merge(collection, id, { ...toIncrements(deltas), ...constantFields });
  }

  delete(collection, id) {
    const ref = this.#getRef(collection, id);
    this.#cacheRecord(ref, null);
    this.#writes.push((writer) => writer.delete(ref));
  }

  updateBusiness(fields) {
    this.#writes.push((writer) => writer.update(this.#businessRef, fields));
  }

  /**
   * Rejects later reads. When one branch of a `Promise.all` refuses, the others continue, and the SDK would open a
   * new transaction for their next read, which holds its locks until it times out.
   */
  close() {
    this.#transaction = null;
  }

  get hasWrites() {
    return this.#writes.length > 0;
  }

  flushWrites(writer) {
    this.#writes.forEach((write) => write(writer));
    return writer;
  }
}

export function getBusinessRef(db, businessId) {
  return db.collection('businesses').doc(businessId);
}

/** Runs `operation(store)` atomically. It may run more than once, so it must have no other side effects. */
export function runBusinessTransaction(db, businessId, operation) {
  return runWriteTransaction(db, async (transaction) => {
    const store = new BusinessStore(getBusinessRef(db, businessId), transaction);
    try {
      const result = await operation(store);
      store.flushWrites(transaction);
      return result;
    } finally {
      store.close();
    }
  });
}

/** Runs `operation(store)` on a consistent snapshot without locks. Writes, such as a log entry, follow in a batch. */
export async function readBusinessSnapshot(db, businessId, operation) {
  const { store, result } = await db.runTransaction(
    async (transaction) => {
      const snapshotStore = new BusinessStore(getBusinessRef(db, businessId), transaction);
      return { store: snapshotStore, result: await operation(snapshotStore) };
    },
    { readOnly: true },
  );
  if (store.hasWrites) await store.flushWrites(db.batch()).commit();
  return result;
}
