import { StyleSheet, View } from 'react-native';
import Sheet from '../../../components/overlay/Sheet';
import Row from '../../../components/Row';
import useDisclosure from '../../../hooks/useDisclosure';
import useIsWide from '../../../hooks/useIsWide';
import Cart from './Cart';
import Catalog from './Catalog';
import useAddItem from './useAddItem';

// Narrower than this, the catalog does not fit between the sidebar and the cart.
const DESK_BREAKPOINT = 1000;
const THREE_COLUMN_BREAKPOINT = 1200;

/** The catalog is beside the cart, or in a sheet. The cart stays mounted, so rotating a tablet loses no input. */
export default function TillLayout() {
  const isDesk = useIsWide(DESK_BREAKPOINT);
  const columnCount = useIsWide(THREE_COLUMN_BREAKPOINT) ? 3 : 2;
  const catalogSheet = useDisclosure();
  const { addItem, addBySku } = useAddItem();

  function handleAdd(kind, item) {
    addItem(kind, item);
    catalogSheet.close();
  }

  const catalog = <Catalog columnCount={columnCount} onAdd={handleAdd} onScan={addBySku} />;
  return (
    <>
      <Row fill align="stretch" gap={20}>
        {isDesk && catalog}
        <View style={isDesk ? styles.cartColumn : styles.fill}>
          <Cart onAddItem={isDesk ? undefined : catalogSheet.open} />
        </View>
      </Row>
      {catalogSheet.isOpen && !isDesk && (
        <Sheet title="Add item" isScrollable={false} onClose={catalogSheet.close}>
          {catalog}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cartColumn: { width: 380 },
  fill: { flex: 1 },
});
