import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import { cartActions } from '../../../store/cartSlice';
import CartCustomer from './CartCustomer';
import CartLines from './CartLines';
import CartSuggestions from './CartSuggestions';
import CartTotals from './CartTotals';
import ChargeButton from './ChargeButton';
import PaymentDetails from './PaymentDetails';
import PaymentModes from './PaymentModes';
import UnbilledVisits from './UnbilledVisits';
import useTill from './useTill';

/** Waits a frame, so that new content has been laid out. */
function scrollToEnd(scrollViewRef) {
  requestAnimationFrame(() => scrollViewRef.current?.scrollToEnd());
}

/**
 * The payment methods stay beside the main button, so that a long cart cannot hide which one is selected.
 * `onAddItem` opens the catalog where it is not already beside the cart.
 */
export default function Cart({ onAddItem }) {
  const dispatch = useDispatch();
  const scrollViewRef = useRef(null);
  const { cart, preview, isCharging } = useTill();
  const lineCount = preview.lines.length;
  const hasLines = lineCount > 0;
  const needsPayment = preview.amountToPay > 0;
  const updatePayment = (changes) => dispatch(cartActions.updatePayment(changes));

  // Beside the catalog, the cart is tall enough to show an added line together with the totals and the payment.
  const isBesideCatalog = !onAddItem;
  const previousLineCountRef = useRef(lineCount);
  useEffect(() => {
    if (isBesideCatalog && lineCount > previousLineCountRef.current) scrollToEnd(scrollViewRef);
    previousLineCountRef.current = lineCount;
  }, [isBesideCatalog, lineCount]);

  function chooseMode(mode) {
    updatePayment({ mode });
    scrollToEnd(scrollViewRef);
  }

  return (
    <Stack fill gap={SPACE.sm} role="region" aria-label="Cart" style={[styles.cart, isCharging && styles.locked]}>
      <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <CartCustomer />
        {hasLines && <CartLines onAddItem={onAddItem} />}
        <CartSuggestions />
        {!hasLines && !cart.customerId && <UnbilledVisits />}
        {hasLines ? (
          <CartTotals />
        ) : (
          <EmptyState
            icon="cart"
            title="The cart is empty"
            message="Add a service, product or card, scan a barcode, or check out a visit from the calendar."
          />
        )}
        {needsPayment && <PaymentDetails onChange={updatePayment} />}
      </ScrollView>
      {needsPayment && <PaymentModes value={cart.payment.mode} onChange={chooseMode} />}
      {hasLines && <ChargeButton />}
      {!hasLines && onAddItem ? <Button label="Add item" icon="add-circle" onPress={onAddItem} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cart: { paddingBottom: SPACE.md },
  locked: { pointerEvents: 'none' },
  content: { gap: SPACE.md, paddingBottom: SPACE.xs },
});
