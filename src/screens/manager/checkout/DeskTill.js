import { ScrollView, StyleSheet } from 'react-native';
import Screen from '../../../components/frame/Screen';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useIsWide from '../../../hooks/useIsWide';
import Cart from './Cart';
import Catalog from './Catalog';
import ChargeButton from './ChargeButton';
import useAddItem from './useAddItem';

const THREE_COLUMN_BREAKPOINT = 1200;

export default function DeskTill(screenProps) {
  const columnCount = useIsWide(THREE_COLUMN_BREAKPOINT) ? 3 : 2;
  const { addItem, addBySku } = useAddItem();
  return (
    <Screen isScrollable={false} {...screenProps}>
      <Row fill align="stretch" gap={20}>
        <Catalog columnCount={columnCount} onAdd={addItem} onScan={addBySku} />
        <Stack gap={SPACE.sm} style={styles.cartColumn}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.cart}
            contentContainerStyle={styles.cartContent}
          >
            <Cart />
          </ScrollView>
          <ChargeButton />
        </Stack>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cartColumn: { width: 380, paddingBottom: SPACE.lg },
  cart: { flexGrow: 0 },
  cartContent: { paddingBottom: SPACE.xs },
});
