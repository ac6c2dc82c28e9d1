import { findBestPromotion } from '@bluebell/functions/domain/till/promotions';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import { useDispatch } from 'react-redux';
import Notice from '../../../components/Notice';
import useSalon from '../../../hooks/useSalon';
import { cartActions } from '../../../store/cartSlice';
import { formatServiceNames } from '../../common/calendar/appointmentText';
import useTill from './useTill';
import { isVisitInCart, listVisitLines } from './visitLines';

const MAX_SUGGESTED_VISIT_COUNT = 3;

/** What the till offers unasked: the customer's other unbilled visits, and the best promotion. */
export default function CartSuggestions() {
  const dispatch = useDispatch();
  const { business, today, formatMoney } = useSalon();
  const { cart, facts, preview } = useTill();
  const otherVisits = Object.values(facts.appointments).filter((appointment) => !isVisitInCart(appointment, cart));
  const promotion = cart.voucherCode ? undefined : findBestPromotion(facts.promotions, preview.lines, today);

  function renderVisit(visit) {
    const startText = formatRelativeDateTime(visit.start, business.timezone, today);
    return (
      <Notice
        key={visit.id}
        hue="purple"
        icon="calendar"
        message={`Not billed yet: ${formatServiceNames(visit.items)} · ${startText}`}
        action={{ label: 'Add visit', onPress: () => dispatch(cartActions.addLines(listVisitLines(visit))) }}
      />
    );
  }

  return (
    <>
      {otherVisits.slice(0, MAX_SUGGESTED_VISIT_COUNT).map(renderVisit)}
      {promotion && (
        <Notice
          hue="green"
          icon="pricetag"
          message={`Promotion ${promotion.code} saves ${formatMoney(promotion.discount)}`}
          action={{ label: 'Apply', onPress: () => dispatch(cartActions.setVoucherCode(promotion.code)) }}
        />
      )}
    </>
  );
}
