import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';
import { range } from 'remeda';
import { CARD_SURFACE } from '../../../../components/Card';
import { MAX_CONTENT_WIDTH, SIDEBAR_WIDTH, SPACE, WIDE_BREAKPOINT } from '../../../../constants/layout';
import useIsScreenVisible from '../../../../hooks/useIsScreenVisible';
import { AXIS_WIDTH, COLUMN_HEADER_HEIGHT } from './geometry';

const EDGE_SCROLL_MARGIN = 32;
const EDGE_SCROLL_STEP = 14;
// The mounted columns and rows change only when a scroll offset crosses a multiple of this length.
export const WINDOW_STEP = 112;
const OVERSCAN_WIDTH = 3 * WINDOW_STEP;

function getEdgeScrollDelta(position, length) {
  if (position < EDGE_SCROLL_MARGIN) return -EDGE_SCROLL_STEP;
  return position > length - EDGE_SCROLL_MARGIN ? EDGE_SCROLL_STEP : 0;
}

/** Equals the width that layout will report, so that the columns are not rendered a second time at another width. */
function predictViewportWidth(windowWidth) {
  const cardWidth =
    windowWidth > WIDE_BREAKPOINT
      ? Math.min(windowWidth - SIDEBAR_WIDTH, MAX_CONTENT_WIDTH) - 2 * SPACE.xl
      : windowWidth - 2 * SPACE.lg;
  return cardWidth - 2 * CARD_SURFACE.borderWidth - AXIS_WIDTH;
}

/** The size and scroll position of the grid's two scroll views. */
export default function useGridViewport() {
  const windowSize = useWindowDimensions();
  const isVisible = useIsScreenVisible();
  const [size, setSize] = useState({ width: predictViewportWidth(windowSize.width), height: 0 });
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

  /** Only the columns near the viewport are mounted, so that thirty of them scroll smoothly. */
  function listMountedColumnIndexes(columnCount, columnWidth) {
    // No scroll event arrives when the columns stop overflowing, so `windowX` can lie beyond them.
    const visibleX = Math.min(windowX, columnCount * columnWidth - size.width);
    const firstIndex = Math.floor((visibleX - OVERSCAN_WIDTH) / columnWidth);
    const endIndex = Math.ceil((visibleX + size.width + OVERSCAN_WIDTH) / columnWidth);
    return range(Math.max(0, firstIndex), Math.min(columnCount, endIndex));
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
    canScroll: isVisible && size.height > 0,
    scrollY,
    horizontalRef,
    verticalRef,
    handleLayout,
    handleHorizontalScroll,
    handleVerticalScroll,
    listMountedColumnIndexes,
    listReachedEdges,
    scrollTowards,
  };
}
