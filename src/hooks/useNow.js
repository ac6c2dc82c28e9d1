import { MINUTE_MS } from '@bluebell/functions/domain/time/durations';
import { useEffect, useState } from 'react';
import { getServerNow } from '../services/serverClock';
import useIsScreenVisible from './useIsScreenVisible';

/** The server's time, updated every `intervalMs` while the screen is visible. */
export default function useNow(intervalMs = MINUTE_MS) {
  const isVisible = useIsScreenVisible();
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    if (!isVisible) return undefined;
    const delayMs = Math.min(intervalMs, Math.max(0, now + intervalMs - getServerNow()));
    // A backward clock correction could repeat `now`, and an unchanged state would stop the timer.
    const timer = setTimeout(() => setNow(getServerNow() === now ? now + 1 : getServerNow()), delayMs);
    return () => clearTimeout(timer);
  }, [intervalMs, isVisible, now]);

  return now;
}
