import { FlatList, StyleSheet } from 'react-native';
import { SPACE } from '../../constants/layout';
import AppText from '../AppText';
import Divider from '../Divider';

/** A virtualized list for a Sheet with `isScrollable={false}`. */
export default function SheetList({ items, getKey = (item) => item.id, renderRow, emptyMessage }) {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderRow(item)}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <AppText color="secondary" align="center" style={styles.empty}>
          {emptyMessage}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  empty: { padding: SPACE.xl },
});
