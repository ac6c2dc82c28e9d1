import Screen from '../../../components/frame/Screen';
import Sheet from '../../../components/overlay/Sheet';
import useDisclosure from '../../../hooks/useDisclosure';
import Cart from './Cart';
import Catalog from './Catalog';
import useAddItem from './useAddItem';

export default function PhoneTill(screenProps) {
  const catalogSheet = useDisclosure();
  const { addItem, addBySku } = useAddItem();

  function handleAdd(kind, item) {
    addItem(kind, item);
    catalogSheet.close();
  }

  return (
    <Screen isScrollable={false} {...screenProps}>
      <Cart onAddItem={catalogSheet.open} />
      {catalogSheet.isOpen && (
        <Sheet title="Add item" isScrollable={false} onClose={catalogSheet.close}>
          <Catalog columnCount={2} onAdd={handleAdd} onScan={addBySku} />
        </Sheet>
      )}
    </Screen>
  );
}
