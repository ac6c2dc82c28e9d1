import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { cacheIdleResult } from '../store/liveQueries';
import { selectQueryEntry } from '../store/queryCacheSlice';
import useAsyncResult from './useAsyncResult';

/** As useAsyncResult, but shows the last result for `queryKey`, which must be unique in the app, while it loads. */
export default function useCachedAsyncResult(queryKey, load) {
  const dispatch = useDispatch();
  const query = useAsyncResult(queryKey, load);
  const cachedData = useSelector((state) => selectQueryEntry(state, queryKey)?.data);

  useEffect(() => {
    if (query.data !== undefined) dispatch(cacheIdleResult(queryKey, query.data));
  }, [dispatch, query.data, queryKey]);

  return useMemo(
    () => (query.isLoading && cachedData !== undefined ? { ...query, data: cachedData, isLoading: false } : query),
    [cachedData, query],
  );
}
