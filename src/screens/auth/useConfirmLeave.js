import { useStore } from 'react-redux';
import { selectCart } from '../../store/cartSlice';
import { loadCart } from '../../store/cartStorage';
import { askConfirmation } from '../../store/feedback';
import { selectScope } from '../../store/sessionSlice';

const PENDING_CHECKOUT_QUESTION = {
  title: 'Your last sale is not confirmed',
  message:
    'Open Checkout to see whether it went through. If you leave now its cart is cleared, so look for the sale in Invoices before anyone charges the customer again.',
  confirmLabel: 'Leave anyway',
  cancelLabel: 'Stay',
  isDestructive: true,
};

/**
 * Signing out or switching business discards the cart. `confirmLeave(question)` resolves to whether to go ahead:
 * it warns when a checkout's outcome is unknown, and otherwise asks the optional `question`.
 */
export default function useConfirmLeave() {
  const { dispatch, getState } = useStore();

  return async function confirmLeave(question) {
    // After a restart, the cart is only on the device until Checkout is opened.
    if (selectScope(getState())) await dispatch(loadCart());
    if (selectCart(getState())?.isPending) return askConfirmation(PENDING_CHECKOUT_QUESTION);
    return question ? askConfirmation(question) : true;
  };
}
