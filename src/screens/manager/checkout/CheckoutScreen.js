import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/frame/Screen';
import Skeleton from '../../../components/Skeleton';
import useSalon from '../../../hooks/useSalon';
import PendingCheckout from './PendingCheckout';
import Till from './Till';
import useCharge from './useCharge';
import useStoredCart from './useStoredCart';

const READ_ONLY_STATE = {
  icon: 'lock-closed',
  hue: 'yellow',
  title: 'Checkout is paused',
  message: 'Sales cannot be taken while Bluebell is read-only. Anything in the cart is kept until you carry on.',
};

export default function CheckoutScreen({ appointmentId, customerId }) {
  const { isReadOnly } = useSalon();
  const cart = useStoredCart();
  const charge = useCharge();

  function renderBlockingState() {
    if (!cart) return <Skeleton />;
    if (cart.isPending && !charge.chargedPreview) return <PendingCheckout checkoutKey={cart.key} />;
    return isReadOnly ? <EmptyState {...READ_ONLY_STATE} /> : null;
  }

  const blockingState = renderBlockingState();
  if (!blockingState) return <Till cart={cart} charge={charge} params={{ appointmentId, customerId }} />;
  return (
    <Screen isTab title="Checkout">
      {blockingState}
    </Screen>
  );
}
