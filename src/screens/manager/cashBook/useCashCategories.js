import { listCategories } from '@bluebell/functions/domain/cashBook/categories';
import { useMemo } from 'react';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { CASH_CATEGORIES_QUERY } from '../../../services/queries/cashBook';

/** A query for all categories: the system's, the defaults and the business's own. */
export default function useCashCategories() {
  const query = useLiveQuery(CASH_CATEGORIES_QUERY);
  return useMemo(() => ({ ...query, data: query.data && listCategories(query.data) }), [query]);
}
