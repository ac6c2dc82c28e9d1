import { useState } from 'react';
import { useStore } from 'react-redux';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import useSalon from '../../../hooks/useSalon';
import { cartActions, selectCart } from '../../../store/cartSlice';
import { saveCart } from '../../../store/cartStorage';
import { showAlert } from '../../../store/feedback';
import { getRefusalMessage } from '../../../utils/refusalMessage';

const KEY_REUSED_ALERT = {
  title: 'This cart may be paid already',
  message: 'It was also sent from another window. Check Invoices before you charge it again.',
};

/** Returns `chargeCart(preview)`, and the `chargedPreview` while its request is in progress. */
export default function useCharge() {
  const { dispatch, getState } = useStore();
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();
  const checkout = useCommand('checkout', { overrideLabel: 'Sell anyway' });
  const [chargedPreview, setChargedPreview] = useState(null);

  /** `refusal` is undefined when the stock warning was declined. */
  function handleFailure(refusal) {
    // The outcome is unknown, so the cart stays pending for PendingCheckout to resolve.
    if (refusal?.reason === 'no_response') return;
    if (refusal?.reason === 'key_reused') {
      dispatch(cartActions.renewKey());
      showAlert(KEY_REUSED_ALERT);
      return;
    }
    dispatch(cartActions.setPending(false));
    if (refusal) showAlert({ title: 'Nothing was charged', message: getRefusalMessage(refusal, business) });
  }

  async function chargeCart(preview) {
    const { key, isPending } = selectCart(getState());
    if (isPending) return;
    setChargedPreview(preview);
    dispatch(cartActions.setPending(true));
    // Stored before sending, so that a reload at any later point finds the checkout pending.
    await dispatch(saveCart());

    let refusal;
    const invoice = await checkout.run(preview.input, { key, onRefusal: (error) => (refusal = error) });
    // Signing out or switching business discards the cart.
    if (selectCart(getState())?.key !== key) return;
    if (invoice) {
      dispatch(cartActions.clearCart());
      openScreen('Receipt', { id: invoice.id });
    } else {
      handleFailure(refusal);
    }
    setChargedPreview(null);
  }

  return { chargeCart, chargedPreview };
}
