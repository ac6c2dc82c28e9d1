import { normalizeSearchText } from '@bluebell/functions/domain/text';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { indexBy, sortBy } from 'remeda';
import { PRODUCTS_QUERY, SERVICES_QUERY, STAFF_QUERY } from '../services/queries/session';
import useLiveQuery from './useLiveQuery';

const NO_RECORDS = [];

const indexRecords = weakMapMemoize((records) => {
  const sorted = sortBy(records, (record) => normalizeSearchText(record.name));
  return { sorted, active: sorted.filter((record) => record.active), byId: indexBy(records, (record) => record.id) };
});

/** A live query of named records, sorted by name. Adds `active` and `byId`, which are empty while loading. */
export function useNamedRecords(descriptor) {
  const query = useLiveQuery(descriptor);
  return useMemo(() => {
    const { sorted, active, byId } = indexRecords(query.data ?? NO_RECORDS);
    return { ...query, data: query.data && sorted, active, byId };
  }, [query]);
}

export const useStaff = () => useNamedRecords(STAFF_QUERY);
export const useServices = () => useNamedRecords(SERVICES_QUERY);
export const useProducts = () => useNamedRecords(PRODUCTS_QUERY);
