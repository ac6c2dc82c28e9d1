import { DELETED_CUSTOMER_NAME, unpackShard } from '@bluebell/functions/domain/customers/directory';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { CUSTOMER_DIRECTORY_QUERY } from '../services/queries/session';
import { getQueryKey, selectQueryEntry } from '../store/queryCacheSlice';
import useLiveQuery from './useLiveQuery';

const DIRECTORY_QUERY_KEY = getQueryKey(CUSTOMER_DIRECTORY_QUERY);
const NO_SHARDS = [];

// Memoized by identity: a saved customer changes one shard, and every component shares the result.
const unpackShardOnce = weakMapMemoize(unpackShard);
const indexShards = weakMapMemoize((shards) => {
  const entries = shards.flatMap((shard) => unpackShardOnce(shard));
  entries.sort((first, second) => (first.searchName < second.searchName ? -1 : 1));
  return { entries, entriesById: new Map(entries.map((entry) => [entry.id, entry])) };
});

/**
 * Every customer's `{ id, name, phone }`, sorted by name, as a query. Adds `getEntry(id)`, `getName(id)` and
 * `isPartial`, which is set when the offline copy holds only some customers.
 */
export default function useCustomerDirectory() {
  const query = useLiveQuery(CUSTOMER_DIRECTORY_QUERY);
  const isPartial = useSelector((state) => selectQueryEntry(state, DIRECTORY_QUERY_KEY)?.isPartial === true);

  return useMemo(() => {
    const { entries, entriesById } = indexShards(query.data ?? NO_SHARDS);
    const missingName = query.data && !isPartial ? DELETED_CUSTOMER_NAME : 'Customer';
    return {
      ...query,
      data: query.data && entries,
      isPartial,
      getEntry: (id) => entriesById.get(id),
      getName: (id) => (id ? (entriesById.get(id)?.name ?? missingName) : 'Walk-in'),
    };
  }, [isPartial, query]);
}
