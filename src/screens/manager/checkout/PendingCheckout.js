import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import EmptyState from '../../../components/EmptyState';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useAsyncResult from '../../../hooks/useAsyncResult';
import { sendCommand } from '../../../services/callables';
import { cartActions } from '../../../store/cartSlice';
import { showAlert, showToast } from '../../../store/feedback';

const RETRY_DELAY_MS = 2000;

/** Replaces the till until the server has said whether the checkout with `checkoutKey` was committed. */
export default function PendingCheckout({ checkoutKey }) {
  const dispatch = useDispatch();
  const { openScreen } = useAppNavigation();
  const outcome = useAsyncResult(checkoutKey, () => sendCommand('resolveCheckout', { checkoutKey }));
  const { data: invoice, error, retry } = outcome;

  useEffect(() => {
    if (!error) return undefined;
    const timer = setTimeout(retry, RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, retry]);

  useEffect(() => {
    if (invoice?.id) {
      dispatch(cartActions.clearCart());
      showToast(`The sale went through as invoice ${invoice.number}`);
      openScreen('Receipt', { id: invoice.id });
    } else if (invoice) {
      dispatch(cartActions.renewKey());
      showAlert({ title: 'Nothing was charged', message: 'The sale was not saved. The cart is as you left it.' });
    }
  }, [dispatch, invoice, openScreen]);

  return (
    <EmptyState
      icon="sync"
      hue="orange"
      title="Checking your last sale"
      message="Do not take the payment again. As soon as the server answers, you get the receipt or your cart back."
    />
  );
}
