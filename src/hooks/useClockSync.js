import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { measureClockOffset, restoreClockOffset } from '../services/serverClock';
import useIsOffline from './useIsOffline';

// On failure the previous offset stays in use, and the next reconnection measures again.
const tryMeasureOffset = () => measureClockOffset().catch(() => {});

/** Measures the server clock on start, reconnection and resume. Returns false until there is a first estimate. */
export default function useClockSync() {
  const isOffline = useIsOffline();
  const [hasEstimate, setHasEstimate] = useState(false);

  useEffect(() => {
    async function synchronize() {
      if (await restoreClockOffset()) setHasEstimate(true);
      if (!isOffline) await tryMeasureOffset();
      setHasEstimate(true);
    }
    synchronize();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && tryMeasureOffset());
    return () => subscription.remove();
  }, [isOffline]);

  return hasEstimate;
}
