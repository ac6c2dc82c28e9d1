import { StyleSheet, View } from 'react-native';
import Screen from '../../../components/frame/Screen';
import Row from '../../../components/Row';
import useIsWide from '../../../hooks/useIsWide';
import Cart from './Cart';
import Catalog from './Catalog';
import useAddItem from './useAddItem';

const THREE_COLUMN_BREAKPOINT = 1200;

export default function DeskTill(screenProps) {
  const columnCount = useIsWide(THREE_COLUMN_BREAKPOINT) ? 3 : 2;
  const { addItem, addBySku } = useAddItem();
  return (
    <Screen isScrollable={false} {...screenProps}>
      <Row fill align="stretch" gap={20}>
        <Catalog columnCount={columnCount} onAdd={addItem} onScan={addBySku} />
        <View style={styles.cartColumn}>
          <Cart />
        </View>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cartColumn: { width: 380 },
});
