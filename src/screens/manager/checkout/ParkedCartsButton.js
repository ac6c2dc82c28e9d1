import Button from '../../../components/Button';
import DividedRows from '../../../components/DividedRows';
import Sheet from '../../../components/overlay/Sheet';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { PARKED_CARTS_QUERY } from '../../../services/queries/checkout';
import ParkedCartRow from './ParkedCartRow';
import useTill from './useTill';

export default function ParkedCartsButton() {
  const { cart, isCharging } = useTill();
  const sheet = useDisclosure();
  // A resumed cart stays on the server until it is charged, so that a failing device cannot lose it.
  const parkedCarts = (useLiveQuery(PARKED_CARTS_QUERY).data ?? []).filter(({ id }) => id !== cart.parkedCartId);
  const hasCarts = parkedCarts.length > 0;

  return (
    <>
      {hasCarts && (
        <Button label={`${parkedCarts.length} parked`} variant="onBrand" disabled={isCharging} onPress={sheet.open} />
      )}
      {sheet.isOpen && (
        <Sheet
          title="Parked carts"
          subtitle={hasCarts ? 'Tap one to carry on with it' : 'None are left'}
          onClose={sheet.close}
        >
          <DividedRows>
            {parkedCarts.map((parkedCart) => (
              <ParkedCartRow key={parkedCart.id} parkedCart={parkedCart} onResumed={sheet.close} />
            ))}
          </DividedRows>
        </Sheet>
      )}
    </>
  );
}
