import { StyleSheet } from 'react-native';
import EmptyState from '../../../components/EmptyState';
import Stack from '../../../components/Stack';
import CartCustomer from './CartCustomer';
import CartLines from './CartLines';
import CartSuggestions from './CartSuggestions';
import CartTotals from './CartTotals';
import PaymentSection from './PaymentSection';
import useTill from './useTill';

/** `onAddItem` opens the catalog where it is not already beside the cart. */
export default function Cart({ onAddItem }) {
  const { preview, isCharging } = useTill();
  const hasLines = preview.lines.length > 0;
  return (
    <Stack role="region" aria-label="Cart" style={isCharging && styles.locked}>
      <CartCustomer />
      {hasLines && <CartLines onAddItem={onAddItem} />}
      <CartSuggestions />
      {hasLines ? (
        <>
          <CartTotals />
          {preview.amountToPay > 0 && <PaymentSection />}
        </>
      ) : (
        <EmptyState
          icon="cart"
          title="The cart is empty"
          message="Add a service, product or card, scan a barcode, or check out a visit from the calendar."
          action={onAddItem && { label: 'Add item', icon: 'add-circle', variant: 'primary', onPress: onAddItem }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
