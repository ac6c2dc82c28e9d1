import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { restartQuery, subscribeToQuery } from '../store/liveQueries';
import { getQueryKey, selectQueryEntry } from '../store/queryCacheSlice';
import useIsScreenVisible from './useIsScreenVisible';

/**
 * Follows a descriptor from services/queries while the screen is visible; a falsy descriptor reads nothing.
 * Returns `{ data, error, isLoading, retry }`. `data` is undefined until loaded, and null for a missing document.
 */
export default function useLiveQuery(descriptor) {
  const dispatch = useDispatch();
  const isVisible = useIsScreenVisible();
  const queryKey = getQueryKey(descriptor);
  const data = useSelector((state) => selectQueryEntry(state, queryKey)?.data);
  const error = useSelector((state) => selectQueryEntry(state, queryKey)?.error);

  useEffect(
    () => (queryKey && isVisible ? dispatch(subscribeToQuery(queryKey)) : undefined),
    [dispatch, isVisible, queryKey],
  );

  return useMemo(
    () => ({
      data,
      error,
      isLoading: queryKey !== null && data === undefined && !error,
      retry: () => dispatch(restartQuery(queryKey)),
    }),
    [data, dispatch, error, queryKey],
  );
}
