import { createSlice } from '@reduxjs/toolkit';
import { isDeepEqual } from 'remeda';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, user: null, isNetworkOffline: false },
  reducers: {
    setUser(state, { payload: user }) {
      state.isRestored = true;
      // The hourly token refresh reports the same user again.
      if (!isDeepEqual(state.user && { ...state.user }, user)) state.user = user;
    },
    closeBusiness(state) {
      state.user = { ...state.user, businessId: null, staffId: null, role: null };
    },
    setNetworkState(state, { payload }) {
      state.isNetworkOffline = payload.isOffline;
    },
  },
  selectors: {
    selectUser: (state) => state.user,
    selectIsSessionRestored: (state) => state.isRestored,
    selectIsNetworkOffline: (state) => state.isNetworkOffline,
    /** Identifies whose data the app holds. Null when no business is open. */
    selectScope: ({ user }) => (user?.businessId ? `${user.uid}/${user.businessId}/${user.role}` : null),
  },
});

export const { setUser, closeBusiness, setNetworkState } = sessionSlice.actions;
export const { selectUser, selectIsSessionRestored, selectIsNetworkOffline, selectScope } = sessionSlice.selectors;
export default sessionSlice;
