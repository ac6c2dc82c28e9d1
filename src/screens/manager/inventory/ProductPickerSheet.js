import { isLowStock } from '@bluebell/functions/domain/inventory/stockLevel';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import { sortBy } from 'remeda';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/overlay/Sheet';
import SheetList from '../../../components/overlay/SheetList';
import SearchInput from '../../../components/SearchInput';
import { useProducts } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useIsWide from '../../../hooks/useIsWide';
import { PRODUCT_KIND_DISPLAY } from './inventoryDisplay';
import QuickAddProductSheet from './QuickAddProductSheet';
import { searchProducts } from './searchProducts';

/**
 * Finds or quick-adds a product, then calls `onSelect(productId)` and closes. `preferredKind` is listed first,
 * after low stock if `isLowStockFirst`. With `hasOpeningStock`, the form of a new product asks for its stock.
 */
export default function ProductPickerSheet({
  excludedIds,
  preferredKind = 'retail',
  isLowStockFirst = false,
  hasOpeningStock = false,
  onSelect,
  onClose,
}) {
  const isWide = useIsWide();
  const quickAdd = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const products = useProducts().active.filter(({ id }) => !excludedIds.includes(id));
  const matches = sortBy(
    searchProducts(products, searchText),
    [(product) => isLowStockFirst && isLowStock(product), 'desc'],
    ({ kind }) => kind !== preferredKind,
  );

  function selectProduct(productId) {
    onClose();
    onSelect(productId);
  }

  function renderProduct({ id, name, kind, sku, stock, unit }) {
    const { icon, hue } = PRODUCT_KIND_DISPLAY[kind];
    const caption = joinCaption(`${formatQuantity(stock, unit)} in stock`, sku && `SKU ${sku}`);
    return <ListRow icon={icon} hue={hue} title={name} caption={caption} onPress={() => selectProduct(id)} />;
  }

  const footer = <Button label="New product" icon="add" variant="secondary" isWrite onPress={quickAdd.open} />;
  return (
    <Sheet title="Add product" isScrollable={false} footer={footer} onClose={onClose}>
      <SearchInput
        label="Search by name or SKU"
        value={searchText}
        onChange={setSearchText}
        onSubmitEditing={() => matches.length === 1 && selectProduct(matches[0].id)}
        autoFocus={isWide}
      />
      <SheetList items={matches} renderRow={renderProduct} emptyMessage="Nothing found. Add it as a new product." />
      {quickAdd.isOpen && (
        <QuickAddProductSheet
          name={searchText}
          kind={preferredKind}
          hasOpeningStock={hasOpeningStock}
          onAdded={selectProduct}
          onClose={quickAdd.close}
        />
      )}
    </Sheet>
  );
}
