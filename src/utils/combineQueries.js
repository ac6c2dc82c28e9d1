import { mapValues } from 'remeda';

/** Joins `{ name: query }` into one query whose data is `{ name: data }` once all have loaded. */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const error = queries.find((query) => query.error)?.error;
  const isLoading = !error && queries.some((query) => query.isLoading);
  return {
    data: error || isLoading ? undefined : mapValues(queriesByName, (query) => query.data),
    error,
    isLoading,
    retry: () => queries.filter((query) => query.error).forEach((query) => query.retry()),
  };
}
