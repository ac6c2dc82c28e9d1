import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';
import { SPACE } from '../../../../constants/layout';
import { COLUMN_HEADER_HEIGHT, TIME_AXIS_WIDTH } from './geometry';

const EDGE_SCROLL_MARGIN = 32;
const EDGE_SCROLL_STEP = 14;
// The mounted columns change only when the horizontal offset crosses a multiple of this width.
export const WINDOW_STEP = 112;

function getEdgeScrollDelta(position, length) {
  if (position < EDGE_SCROLL_MARGIN) return -EDGE_SCROLL_STEP;
  return position > length - EDGE_SCROLL_MARGIN ? EDGE_SCROLL_STEP : 0;
}

/** The size and scroll position of the grid's two scroll views. */
export default function useGridViewport() {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width - 2 * SPACE.lg - TIME_AXIS_WIDTH, height: 0 });
  const [windowX, setWindowX] = useState(0);
  const [scrollY] = useState(() => new Animated.Value(0));
  const horizontalRef = useRef(null);
  const verticalRef = useRef(null);
  const offsetRef = useRef({ x: 0, y: 0 });

  useEffect(() => {
    const listenerId = scrollY.addListener(({ value }) => (offsetRef.current.y = value));
    return () => scrollY.removeListener(listenerId);
  }, [scrollY]);

  const handleVerticalScroll = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], { useNativeDriver: Platform.OS !== 'web' }),
    [scrollY],
  );

  function handleHorizontalScroll({ nativeEvent: { contentOffset } }) {
    offsetRef.current.x = contentOffset.x;
    setWindowX(Math.round(contentOffset.x / WINDOW_STEP) * WINDOW_STEP);
  }

  function handleLayout({ nativeEvent: { layout } }) {
    // The web reports no size while another screen covers the calendar.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height - COLUMN_HEADER_HEIGHT });
  }

  /** The directions, 1 for right and -1 for left, in which the columns can scroll no further. */
  function listReachedEdges(contentWidth) {
    const maxX = contentWidth - size.width;
    const x = Math.min(offsetRef.current.x, maxX);
    return [x < 1 && -1, x > maxX - 1 && 1].filter(Boolean);
  }

  /** Scrolls one step when `point`, in content coordinates, is near an edge of the viewport. */
  function scrollTowards(point) {
    const { x, y } = offsetRef.current;
    const deltaX = getEdgeScrollDelta(point.x - x, size.width);
    const deltaY = getEdgeScrollDelta(point.y - y, size.height);
    if (deltaX !== 0) horizontalRef.current.scrollTo({ x: x + deltaX, animated: false });
    if (deltaY !== 0) verticalRef.current.scrollTo({ y: y + deltaY, animated: false });
  }

  return {
    ...size,
    windowX,
    scrollY,
    horizontalRef,
    verticalRef,
    handleLayout,
    handleHorizontalScroll,
    handleVerticalScroll,
    listReachedEdges,
    scrollTowards,
  };
}
