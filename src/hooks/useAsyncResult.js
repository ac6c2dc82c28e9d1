import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import useIsOffline from './useIsOffline';
import useIsScreenVisible from './useIsScreenVisible';

/**
 * Calls `load` whenever `requestKey` changes, the screen reappears or the connection returns; a null key loads
 * nothing. Returns the same shape as useLiveQuery, held only in the component. `retry` also serves as a refresh.
 */
export default function useAsyncResult(requestKey, load) {
  const isVisible = useIsScreenVisible();
  const isOffline = useIsOffline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [outcome, setOutcome] = useState({});
  const startLoading = useEffectEvent(load);

  useEffect(() => {
    if (!requestKey || !isVisible || isOffline) return undefined;
    let isCurrent = true;
    startLoading().then(
      (data) => isCurrent && setOutcome({ requestKey, data }),
      // A failed refresh keeps the data, so that a form built on it stays mounted.
      (error) =>
        isCurrent &&
        setOutcome((previous) => ({ ...(previous.requestKey === requestKey && previous), requestKey, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, isOffline, isVisible, requestKey]);

  return useMemo(() => {
    const { data, error } = outcome.requestKey === requestKey ? outcome : {};
    const isLoading = Boolean(requestKey) && data === undefined && !error;
    return { data, error, isLoading, retry: () => setAttemptCount((count) => count + 1) };
  }, [outcome, requestKey]);
}
