import { filterBySearchText } from '@bluebell/functions/domain/text';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import ChipGroup from '../../../components/ChipGroup';
import SearchInput from '../../../components/SearchInput';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import { useNamedRecords, useProducts, useServices } from '../../../hooks/useCatalog';
import { CARD_TEMPLATES_QUERY } from '../../../services/queries/catalog';
import { TEMPLATE_GROUPS } from '../../../utils/catalogDisplay';
import { toOptions } from '../../../utils/options';
import CatalogEmptyState from './CatalogEmptyState';
import { findProductBySku, listCatalogEntries, searchCatalogEntries } from './catalogEntries';
import CatalogTile from './CatalogTile';

const GROUP_OPTIONS = toOptions({ service: 'Services', product: 'Products', ...TEMPLATE_GROUPS });

export default function Catalog({ columnCount, onAdd, onScan }) {
  const services = useServices().active;
  const products = useProducts().active;
  const cardTemplates = useNamedRecords(CARD_TEMPLATES_QUERY).active;
  const [chosenGroup, setChosenGroup] = useState('service');
  const [searchText, setSearchText] = useState('');

  // A search covers every group.
  const group = searchText.trim() ? null : chosenGroup;
  const entries = useMemo(() => {
    const allEntries = listCatalogEntries({ services, products, cardTemplates });
    return group ? allEntries.filter((entry) => entry.group === group) : searchCatalogEntries(allEntries, searchText);
  }, [cardTemplates, group, products, searchText, services]);

  function chooseGroup(newGroup) {
    setChosenGroup(newGroup);
    setSearchText('');
  }

  function addEntry({ kind, item }) {
    onAdd(kind, item);
    setSearchText('');
  }

  function scanSku(sku) {
    onScan(sku);
    setSearchText('');
  }

  // Reads the event's text, because a scanner types faster than `searchText` updates.
  function handleSubmit({ nativeEvent: { text } }) {
    if (text.trim() === '') return;
    const nameMatches = filterBySearchText(entries, text, ({ item }) => item.name);
    if (findProductBySku(products, text) || entries.length === 0) scanSku(text);
    else if (nameMatches.length === 1) addEntry(nameMatches[0]);
  }

  const renderEntry = ({ item: entry }) => (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <CatalogTile entry={entry} onPress={() => addEntry(entry)} />
    </View>
  );

  return (
    <Stack fill role="region" aria-label="Catalogue">
      <SearchInput
        label="Search by name or SKU"
        value={searchText}
        onChange={setSearchText}
        onSubmitEditing={handleSubmit}
        blurOnSubmit={false}
      />
      <ChipGroup label="Kind of item" options={GROUP_OPTIONS} value={group} onChange={chooseGroup} isScrollable />
      {entries.length === 0 ? (
        <CatalogEmptyState group={group} />
      ) : (
        <FlatList
          key={columnCount}
          numColumns={columnCount}
          data={entries}
          keyExtractor={(entry) => entry.item.id}
          renderItem={renderEntry}
          initialNumToRender={5}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          style={styles.grid}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -SPACE.md / 2 },
  cell: { paddingHorizontal: SPACE.md / 2, paddingBottom: SPACE.md },
});
