import { formatCount } from '@bluebell/functions/domain/text';
import { previewCart } from '@bluebell/functions/domain/till/previewCart';
import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import QueryScreen from '../../../components/frame/QueryScreen';
import Screen from '../../../components/frame/Screen';
import Skeleton from '../../../components/Skeleton';
import ParkedCartsButton from './ParkedCartsButton';
import TillLayout from './TillLayout';
import useCheckoutParams from './useCheckoutParams';
import useSaleFacts from './useSaleFacts';
import { TillContext } from './useTill';
import { isVisitInCart } from './visitLines';

function describeVisit({ day, start }, { business, today }) {
  const dayText = day === today ? '' : ` on ${formatDay(day, 'EEE d MMM')}`;
  return `Appointment${dayText} at ${formatTime(start, business.timezone)}`;
}

function describeSale(cart, facts) {
  const visits = Object.values(facts.appointments).filter((appointment) => isVisitInCart(appointment, cart));
  if (visits.length === 1) return describeVisit(visits[0], facts);
  return visits.length > 1 ? formatCount(visits.length, 'appointment') : 'New sale';
}

export default function Till({ cart, charge: { chargeCart, chargedPreview }, params }) {
  const isStartingSale = useCheckoutParams(params, cart);
  const { catalogQuery, cartQuery, facts } = useSaleFacts(cart);

  if (!catalogQuery.data || cartQuery.error || isStartingSale) {
    const { error, retry } = cartQuery.error ? cartQuery : catalogQuery;
    return <QueryScreen isTab title="Checkout" query={{ error, retry }} skeleton={<Skeleton blockHeights={[70]} />} />;
  }

  // Frozen while charging, because the listeners can report the sale's own effects before its reply arrives.
  const preview = chargedPreview ?? previewCart(cart, facts);
  const till = {
    cart,
    facts,
    preview,
    chargeCart,
    isLoading: cartQuery.isLoading,
    isCharging: Boolean(chargedPreview),
  };
  return (
    <TillContext value={till}>
      <Screen
        isTab
        isScrollable={false}
        title="Checkout"
        subtitle={describeSale(cart, facts)}
        actions={<ParkedCartsButton />}
      >
        <TillLayout />
      </Screen>
    </TillContext>
  );
}
