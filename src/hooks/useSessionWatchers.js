import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { watchSessionUser } from '../services/authSession';
import { watchNetwork } from '../services/connectivity';
import { eraseOtherSalonData } from '../services/deviceStorage';
import { selectIsSessionRestored, selectScope, setNetworkState, setUser } from '../store/sessionSlice';

/** Keeps the session slice current, and erases stored salon data when its user or business is left. */
export default function useSessionWatchers() {
  const dispatch = useDispatch();
  const isRestored = useSelector(selectIsSessionRestored);
  const scope = useSelector(selectScope);

  useEffect(() => watchSessionUser((user) => dispatch(setUser(user))), [dispatch]);
  useEffect(() => watchNetwork((networkState) => dispatch(setNetworkState(networkState))), [dispatch]);
  useEffect(() => {
    if (isRestored) eraseOtherSalonData(scope);
  }, [isRestored, scope]);
}
