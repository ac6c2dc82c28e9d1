import { formatCount } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import IconButton from '../../../components/IconButton';
import RecordList from '../../../components/RecordList';
import SearchInput from '../../../components/SearchInput';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useProducts } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { PRODUCT_FILTERS } from './productFilters';
import ProductRow from './ProductRow';
import { searchProducts } from './searchProducts';
import StockSummary from './StockSummary';

const FILTER_OPTIONS = PRODUCT_FILTERS.map(({ value, label }) => ({ value, label }));
const NO_MATCH_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'No product found',
  message: 'Try part of the name or the SKU, or another list.',
};

export default function InventoryScreen({ filter: initialFilter }) {
  const { hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const products = useProducts();
  const [filterValue, setFilterValue] = useState(initialFilter);
  const [searchText, setSearchText] = useState('');

  const canManage = hasPermission('manageStock');
  const hasNoProducts = products.data?.length === 0;
  const filter = PRODUCT_FILTERS.find(({ value }) => value === filterValue) ?? PRODUCT_FILTERS[0];
  const listedProducts = (products.data ?? []).filter(filter.isIncluded);
  const openForm = () => openScreen('ProductForm');
  const emptyState = {
    ...filter.empty,
    icon: 'cube',
    hue: 'orange',
    action: canManage &&
      (hasNoProducts || filter.value === 'all') && { label: 'Add a product', isWrite: true, onPress: openForm },
  };

  const listHeader = (
    <>
      {canManage && products.active.length > 0 && !searchText && <StockSummary products={products.data} />}
      <ChipGroup label="List" options={FILTER_OPTIONS} value={filter.value} onChange={setFilterValue} isScrollable />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title="Inventory"
      subtitle={products.data && formatCount(products.active.length, 'product')}
      actions={
        canManage && <IconButton icon="time" label="Deliveries and counts" onPress={() => openScreen('StockHistory')} />
      }
      addAction={canManage && { label: 'New product', onPress: openForm }}
    >
      {!hasNoProducts && <SearchInput label="Search by name or SKU" value={searchText} onChange={setSearchText} />}
      <RecordList
        query={products}
        records={searchProducts(listedProducts, searchText)}
        header={!hasNoProducts && listHeader}
        renderRow={(product) => <ProductRow product={product} />}
        empty={searchText ? NO_MATCH_STATE : emptyState}
      />
    </Screen>
  );
}
