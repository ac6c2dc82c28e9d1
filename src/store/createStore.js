import { combineSlices, configureStore } from '@reduxjs/toolkit';
import cartSlice from './cartSlice';
import clockQueueSlice from './clockQueueSlice';
import { createQueryRegistry } from './liveQueries';
import queryCacheSlice from './queryCacheSlice';
import sessionSlice, { selectScope, selectUser } from './sessionSlice';

const reduceSlices = combineSlices(sessionSlice, queryCacheSlice, cartSlice, clockQueueSlice);

const selectDataOwner = (state) => selectScope(state) ?? selectUser(state)?.uid;

/** Resets everything but the session when the user, business or role changes. */
function reduceRoot(state, action) {
  const nextState = reduceSlices(state, action);
  const hasOwnerChanged = state && selectDataOwner(state) !== selectDataOwner(nextState);
  return hasOwnerChanged ? reduceSlices({ session: nextState.session }, action) : nextState;
}

export function createStore() {
  return configureStore({
    reducer: reduceRoot,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: createQueryRegistry() },
        // Both checks would traverse the whole customer directory on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
