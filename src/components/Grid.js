import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import useIsWide from '../hooks/useIsWide';

// Below this width the sidebar leaves the content about as narrow as a large phone.
const WIDE_GRID_BREAKPOINT = 960;

/** Lays its children out in equal columns: `columns` on a phone, `wideColumns` on the desk. */
export default function Grid({ columns = 1, wideColumns = 2, gap = SPACE.md, children }) {
  const columnCount = useIsWide(WIDE_GRID_BREAKPOINT) ? wideColumns : columns;
  // Rounded down, because Yoga wraps a row whose percentages sum to slightly over 100.
  const cellStyle = { width: `${Math.floor(10_000 / columnCount) / 100}%`, padding: gap / 2 };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
