import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import Divider from './Divider';
import EmptyState from './EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import LoadMoreButton from './LoadMoreButton';
import QueryView from './QueryView';
import { SCROLL_REGION_PROPS } from './scrollRegion';
import Stack from './Stack';

/**
 * A virtualized card of rows for a live or paged `query`. It scrolls itself, with `header` above the rows, so its
 * Screen sets `isScrollable={false}`. `records` replaces the query's data when filtered; `empty` holds EmptyState's props.
 */
export default function RecordList({
  query,
  records = query.data ?? [],
  getKey = (record) => record.id,
  renderRow,
  header,
  empty,
}) {
  function renderItem({ item, index }) {
    return (
      <View style={[styles.row, index === 0 && styles.firstRow, index === records.length - 1 && styles.lastRow]}>
        {index > 0 && <Divider />}
        {renderRow(item, index)}
      </View>
    );
  }

  return (
    <FlatList
      {...SCROLL_REGION_PROPS}
      data={records}
      renderItem={renderItem}
      keyExtractor={getKey}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={styles.content}
      onEndReached={() => query.hasMore && records.length === query.data.length && query.loadMore()}
      onEndReachedThreshold={0.3}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={<QueryView query={query}>{() => <EmptyState {...empty} />}</QueryView>}
      ListFooterComponent={<LoadMoreButton query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { marginBottom: SPACE.md },
  row: {
    paddingHorizontal: SPACE.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  firstRow: {
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
