import useAsyncResult from './useAsyncResult';

/** A query for the module services/regions, which stays out of the web app's first download. */
export default function useRegions() {
  return useAsyncResult('regions', () => import('../services/regions'));
}
