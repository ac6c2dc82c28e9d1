import { useEffect, useState } from 'react';
import { sumBy } from 'remeda';
import { WINDOW_STEP } from '../grid/useGridViewport';

const OVERSCAN_HEIGHT = 240;

/** The `rows` near the viewport. A busy team's week has over a thousand appointments, too many to mount at once. */
export default function useMountedRows(rows, { scrollY, height: viewportHeight }) {
  const [windowY, setWindowY] = useState(0);

  useEffect(() => {
    const listenerId = scrollY.addListener(({ value }) => setWindowY(Math.round(value / WINDOW_STEP) * WINDOW_STEP));
    return () => scrollY.removeListener(listenerId);
  }, [scrollY]);

  // No scroll event arrives when the rows stop overflowing, so `windowY` can lie beyond them.
  const visibleY = Math.min(windowY, sumBy(rows, (row) => row.height) - viewportHeight);
  return rows.filter(
    ({ top, height }) => top + height > visibleY - OVERSCAN_HEIGHT && top < visibleY + viewportHeight + OVERSCAN_HEIGHT,
  );
}
