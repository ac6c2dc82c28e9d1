import { useEffect, useRef } from 'react';

/** Scrolls to `{ x, y }` once for each new `targetKey`, as soon as `canScroll` is set. */
export default function useScrollTarget(scrollViewRef, { x = 0, y = 0, targetKey = `${x}/${y}`, canScroll }) {
  const reachedKeyRef = useRef(null);

  useEffect(() => {
    if (!canScroll || reachedKeyRef.current === targetKey) return;
    reachedKeyRef.current = targetKey;
    scrollViewRef.current.scrollTo({ x, y, animated: false });
  }, [canScroll, scrollViewRef, targetKey, x, y]);
}
