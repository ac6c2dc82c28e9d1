import { isLowStock } from '@bluebell/functions/domain/inventory/stockLevel';
import { joinCaption } from '@bluebell/functions/domain/text';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import PagedListCard from '../../../components/PagedListCard';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { buildStockMovesQuery } from '../../../services/queries/inventory';
import AdjustStockSheet from './AdjustStockSheet';
import ArchivedProductNotice from './ArchivedProductNotice';
import { PRODUCT_KIND_DISPLAY } from './inventoryDisplay';
import ProductStock from './ProductStock';
import StockMoveRow from './StockMoveRow';

const MOVES_PAGE_SIZE = 50;
const NO_MOVES_STATE = {
  icon: 'swap-vertical',
  hue: 'orange',
  title: 'No stock moves yet',
  message: 'Deliveries, sales, use and adjustments will show here.',
};

export default function ProductDetail({ product }) {
  const { openScreen } = useAppNavigation();
  const movesQuery = usePagedQuery(buildStockMovesQuery(product.id), MOVES_PAGE_SIZE);
  const adjustSheet = useDisclosure();
  const { id, name } = product;

  return (
    <Screen
      title={name}
      subtitle={joinCaption(PRODUCT_KIND_DISPLAY[product.kind].label, product.sku && `SKU ${product.sku}`)}
      actions={
        <IconButton icon="create" label="Edit product" isWrite onPress={() => openScreen('ProductForm', { id })} />
      }
    >
      {!product.active && <ArchivedProductNotice product={product} />}
      {isLowStock(product) && <Notice message="Running low. It is time to order more." />}
      <Grid>
        <Stack>
          <ProductStock product={product} movesQuery={movesQuery} />
          <ButtonRow>
            <Button label="Receive stock" isWrite onPress={() => openScreen('DeliveryForm', { productId: id })} />
            <Button label="Adjust stock" variant="secondary" isWrite onPress={adjustSheet.open} />
          </ButtonRow>
        </Stack>
        <PagedListCard
          title="Stock moves"
          query={movesQuery}
          renderRow={(move) => <StockMoveRow move={move} unit={product.unit} />}
          empty={NO_MOVES_STATE}
        />
      </Grid>
      {adjustSheet.isOpen && <AdjustStockSheet product={product} onClose={adjustSheet.close} />}
    </Screen>
  );
}
