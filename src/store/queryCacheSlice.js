import { createSlice, freeze } from '@reduxjs/toolkit';

/** The last result of each live query, by query key: `{ data, error, isDisconnected, isPartial }`. */
const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState: {},
  reducers: {
    storeResult(state, { payload: { queryKey, data } }) {
      // A shallow freeze stops Immer from traversing every record.
      state[queryKey] = freeze({ data });
    },
    restoreResult(state, { payload: { queryKey, data, isPartial } }) {
      const entry = state[queryKey];
      if (entry?.data === undefined && !entry?.error) state[queryKey] = freeze({ ...entry, data, isPartial });
    },
    markDisconnected(state, { payload: { queryKey } }) {
      state[queryKey] ??= {};
      state[queryKey].isDisconnected = true;
    },
    storeError(state, { payload: { queryKey, error } }) {
      state[queryKey] = { error };
    },
    evictResult(state, { payload: { queryKey } }) {
      delete state[queryKey];
    },
  },
  selectors: {
    selectQueryEntry: (state, queryKey) => state[queryKey],
  },
});

export function getQueryKey(descriptor) {
  return descriptor ? JSON.stringify(descriptor) : null;
}

export const { storeResult, restoreResult, markDisconnected, storeError, evictResult } = queryCacheSlice.actions;
export const { selectQueryEntry } = queryCacheSlice.selectors;
export default queryCacheSlice;
