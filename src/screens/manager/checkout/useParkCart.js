import { useStore } from 'react-redux';
import { omit } from 'remeda';
import useCommand from '../../../hooks/useCommand';
import { cartActions, selectCart } from '../../../store/cartSlice';

/** `parkCart()` moves the cart's lines, if it has any, to the server. It resolves to whether the till is now free. */
export default function useParkCart(successMessage) {
  const { dispatch, getState } = useStore();
  const { run, isBusy } = useCommand('parkCart', { successMessage });

  async function parkCart() {
    const { parkedCartId, customerId, lines, voucherCode } = selectCart(getState());
    const input = { id: parkedCartId, customerId, lines: lines.map((line) => omit(line, ['id'])), voucherCode };
    if (lines.length > 0 && !(await run(input))) return false;
    dispatch(cartActions.clearCart());
    return true;
  }

  return { parkCart, isBusy };
}
