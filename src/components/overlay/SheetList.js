import { Fragment, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from '../AppText';
import Divider from '../Divider';
import { SCROLL_REGION_PROPS } from '../scrollRegion';

const ROWS_PER_STEP = 25;

/**
 * A list for a Sheet with `isScrollable={false}`, which renders more rows as it is scrolled. It is not a FlatList,
 * because on the web one that is opened from inside another FlatList does not scroll.
 */
export default function SheetList({ items, getKey = (item) => item.id, renderRow, emptyMessage, onEndReached }) {
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const isNearEnd = contentOffset.y + 2 * layoutMeasurement.height > contentSize.height;
    if (!isNearEnd) return;
    if (rowCount < items.length) setRowCount(rowCount + ROWS_PER_STEP);
    if (rowCount + ROWS_PER_STEP >= items.length) onEndReached?.();
  }

  return (
    <ScrollView {...SCROLL_REGION_PROPS} onScroll={handleScroll} scrollEventThrottle={100}>
      {items.slice(0, rowCount).map((item, index) => (
        <Fragment key={getKey(item, index)}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </Fragment>
      ))}
      {items.length === 0 && (
        <AppText color="secondary" align="center" style={styles.empty}>
          {emptyMessage}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  empty: { padding: SPACE.xl },
});
