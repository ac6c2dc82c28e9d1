import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import { SPACE } from '../../../constants/layout';
import { cartActions } from '../../../store/cartSlice';
import { askConfirmation } from '../../../store/feedback';
import useParkCart from './useParkCart';

export default function CartActions({ onAddItem }) {
  const dispatch = useDispatch();
  const { parkCart, isBusy } = useParkCart('Cart parked');

  async function confirmClear() {
    const isConfirmed = await askConfirmation({
      title: 'Clear the cart?',
      message: 'Nothing is charged. A visit can still be checked out later.',
      confirmLabel: 'Clear cart',
      isDestructive: true,
    });
    if (isConfirmed) dispatch(cartActions.clearCart());
  }

  return (
    <Row justify={onAddItem ? 'space-between' : 'flex-end'} wrap>
      {onAddItem ? <Button label="Add item" icon="add-circle" variant="link" onPress={onAddItem} /> : null}
      <Row gap={SPACE.lg}>
        <Button label="Park" icon="pause-circle" variant="link" isWrite isBusy={isBusy} onPress={parkCart} />
        <Button label="Clear" icon="trash" variant="link" onPress={confirmClear} />
      </Row>
    </Row>
  );
}
