import { getCatalogItem } from '@bluebell/functions/domain/sale/cartLines';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import { useDispatch } from 'react-redux';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import useCommand from '../../../hooks/useCommand';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import { cartActions } from '../../../store/cartSlice';
import { askConfirmation } from '../../../store/feedback';
import useParkCart from './useParkCart';
import useTill from './useTill';

function describeParkedCart({ parkedAt, lines }, facts) {
  const { timezone } = facts.business;
  return joinCaption(
    formatRelativeDateTime(parkedAt, timezone, facts.today),
    lines.map((line) => getCatalogItem(line, facts)?.name).join(', '),
  );
}

export default function ParkedCartRow({ parkedCart, onResumed }) {
  const dispatch = useDispatch();
  const { facts } = useTill();
  const customerName = useCustomerDirectory().getName(parkedCart.customerId);
  const { parkCart, isBusy } = useParkCart('The previous cart was parked');
  const deleteParkedCart = useCommand('deleteParkedCart');

  async function resumeCart() {
    if (!(await parkCart())) return;
    dispatch(cartActions.resumeParkedCart(parkedCart));
    onResumed();
  }

  async function confirmDelete() {
    const isConfirmed = await askConfirmation({
      title: 'Delete this parked cart?',
      message: 'It is removed from every till, and nothing is charged.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteParkedCart.run({ id: parkedCart.id });
  }

  return (
    <ListRow
      avatarName={customerName}
      title={customerName}
      caption={describeParkedCart(parkedCart, facts)}
      isWrite
      disabled={isBusy}
      onPress={resumeCart}
      trailing={
        <IconButton
          icon="trash"
          label={`Delete the cart of ${customerName}`}
          variant="plain"
          isWrite
          isBusy={deleteParkedCart.isBusy}
          onPress={confirmDelete}
        />
      }
    />
  );
}
