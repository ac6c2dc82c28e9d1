import { useEffect, useEffectEvent } from 'react';

/** While a gesture is active, stops the browser from scrolling, and from clicking whatever the gesture began on. */
export default function useBrowserGestureGuard(viewRef, isGestureActive) {
  const preventScrolling = useEffectEvent((event) => {
    if (isGestureActive() && event.cancelable) event.preventDefault();
  });
  const preventClick = useEffectEvent((event) => {
    const isFromPointer = event.detail > 0;
    if (isGestureActive() && isFromPointer) event.stopPropagation();
  });

  useEffect(() => {
    const controller = new AbortController();
    const options = { capture: true, passive: false, signal: controller.signal };
    viewRef.current.addEventListener('touchmove', preventScrolling, options);
    viewRef.current.addEventListener('click', preventClick, options);
    return () => controller.abort();
  }, [viewRef]);
}
