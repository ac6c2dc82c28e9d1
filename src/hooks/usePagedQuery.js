import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { getPageDescriptor } from '../services/pagination';
import { restartQuery, subscribeToQuery } from '../store/liveQueries';
import { getQueryKey, selectQueryEntry } from '../store/queryCacheSlice';
import useIsScreenVisible from './useIsScreenVisible';

const DEFAULT_PAGE_SIZE = 30;

/** Each page starts after the last record of the page before it, so a page is known only once that one is full. */
function selectPageKeys(state, { descriptor, pageSize, pageCount }) {
  const pageKeys = [];
  let previousRecord;
  while (descriptor && pageKeys.length < pageCount) {
    const pageKey = getQueryKey(getPageDescriptor(descriptor, { pageSize, previousRecord }));
    pageKeys.push(pageKey);
    previousRecord = selectQueryEntry(state, pageKey)?.data?.[pageSize - 1];
    if (!previousRecord) break;
  }
  return pageKeys;
}

/** As useLiveQuery, for a descriptor with `orderBy`, read in live pages by cursor. Adds `hasMore` and `loadMore`. */
export default function usePagedQuery(descriptor, pageSize = DEFAULT_PAGE_SIZE) {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const listKey = getQueryKey(descriptor);
  const [requested, setRequested] = useState({ listKey, pageCount: 1 });
  const pageCount = requested.listKey === listKey ? requested.pageCount : 1;

  const pageKeys = useSelector((state) => selectPageKeys(state, { descriptor, pageSize, pageCount }), shallowEqual);
  const pages = useSelector((state) => pageKeys.map((pageKey) => selectQueryEntry(state, pageKey)), shallowEqual);

  useEffect(() => {
    const unsubscribers = isVisible ? pageKeys.map((pageKey) => dispatch(subscribeToQuery(pageKey))) : [];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [dispatch, isVisible, pageKeys]);

  return useMemo(() => {
    const data = pages[0]?.data && pages.flatMap((page) => page?.data ?? []);
    const error = pages.find((page) => page?.error)?.error;
    const lastPageRecords = pages.at(-1)?.data;
    return {
      data,
      error,
      isLoading: listKey !== null && !data && !error,
      isLoadingMore: Boolean(data) && !lastPageRecords,
      hasMore: lastPageRecords?.length === pageSize,
      loadMore: () => setRequested({ listKey, pageCount: pages.length + 1 }),
      retry: () => pageKeys.forEach((pageKey) => dispatch(restartQuery(pageKey))),
    };
  }, [dispatch, listKey, pageKeys, pageSize, pages]);
}
