import { useEffect, useRef } from 'react';
import { isDeepEqual } from 'remeda';

/** Scrolls to `{ x, y }` once for each new target, as soon as `canScroll` is set. */
export default function useScrollTarget(scrollViewRef, { x = 0, y = 0, canScroll }) {
  const reachedTargetRef = useRef(null);

  useEffect(() => {
    if (!canScroll || isDeepEqual(reachedTargetRef.current, { x, y })) return;
    reachedTargetRef.current = { x, y };
    scrollViewRef.current.scrollTo({ x, y, animated: false });
  }, [canScroll, scrollViewRef, x, y]);
}
