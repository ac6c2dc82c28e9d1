import { countStockSchema } from '@bluebell/functions/domain/inventory/schemas';
import { getCountDifference } from '@bluebell/functions/domain/inventory/stockCount';
import { formatCount } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import FormScreen from '../../../components/form/FormScreen';
import Notice from '../../../components/Notice';
import RecordList from '../../../components/RecordList';
import SearchInput from '../../../components/SearchInput';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useProducts } from '../../../hooks/useCatalog';
import useCommandForm from '../../../hooks/useCommandForm';
import { askConfirmation } from '../../../store/feedback';
import { searchProducts } from './searchProducts';
import StockCountRow from './StockCountRow';

const NO_PRODUCTS_STATE = {
  icon: 'cube',
  hue: 'orange',
  title: 'Nothing to count yet',
  message: 'Add your products first, then count them here.',
};

const NO_MATCH_STATE = {
  icon: 'search',
  hue: 'grey',
  title: 'No product found',
  message: 'Try part of the name or the SKU, or add a new product.',
};

function confirmCount({ lines }) {
  const differenceCount = lines.filter((line) => getCountDifference(line) !== 0).length;
  return askConfirmation({
    title: 'Save this count?',
    message: `You counted ${formatCount(lines.length, 'product')} and found ${formatCount(differenceCount, 'difference')}. Sales made since you counted are kept.`,
    confirmLabel: 'Update stock',
  });
}

export default function StockCountFormScreen() {
  const { openScreen, replaceScreen } = useAppNavigation();
  const products = useProducts();
  const [searchText, setSearchText] = useState('');
  const form = useCommandForm({
    command: 'countStock',
    schema: countStockSchema,
    initialValues: { lines: [] },
    confirmSubmit: confirmCount,
    successMessage: 'Count saved',
    onSaved: ({ id }) => replaceScreen('StockCount', { id }),
  });

  return (
    <FormScreen
      title="Count stock"
      subtitle={products.data && `${form.values.lines.length} of ${products.active.length} counted`}
      isScrollable={false}
      form={form}
      submit={{ label: 'Save count' }}
    >
      <SearchInput label="Search by name or SKU" value={searchText} onChange={setSearchText} />
      <RecordList
        query={products}
        records={searchProducts(products.active, searchText)}
        header={
          <Notice
            hue="blue"
            icon="information-circle"
            message="Enter each product as you count it. Empty ones stay as they are."
          />
        }
        renderRow={(product) => <StockCountRow product={product} />}
        empty={{
          ...(searchText ? NO_MATCH_STATE : NO_PRODUCTS_STATE),
          action: { label: 'Add a product', isWrite: true, onPress: () => openScreen('ProductForm') },
        }}
      />
    </FormScreen>
  );
}
