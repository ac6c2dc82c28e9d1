import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { sortBy } from 'remeda';

// Within one posting a card is issued, then used or refilled, then cancelled.
const PURPOSE_ORDER = ['issue', 'use', 'extend', 'transfer', 'cancel'];

export function sortNewestFirst(moves) {
  return sortBy(moves, [(move) => move.at, 'desc'], [(move) => PURPOSE_ORDER.indexOf(move.purpose), 'desc']);
}

/** Returns `{ title, detail, icon, hue }` for one line of a card's history. */
export function describeCardMove(move, getCustomerName) {
  const detail = move.invoiceId && move.refLabel;
  switch (move.purpose) {
    case 'issue':
      return { title: move.event === 'sale' ? 'Sold' : 'Imported', detail, icon: 'cart', hue: 'green' };
    case 'use':
      return move.delta < 0
        ? { title: 'Used', detail, icon: 'flower', hue: 'blue' }
        : { title: 'Put back on the card', detail, icon: 'arrow-undo', hue: 'purple' };
    case 'extend':
      return {
        title: `Extended to ${formatDay(move.toExpiresAt)}`,
        detail: `Was ${formatDay(move.fromExpiresAt)}`,
        icon: 'calendar',
        hue: 'orange',
      };
    case 'transfer':
      return {
        title: `Handed to ${getCustomerName(move.toCustomerId)}`,
        detail: `From ${getCustomerName(move.fromCustomerId)}`,
        icon: 'people',
        hue: 'pink',
      };
    default:
      return { title: move.event === 'refund' ? 'Refunded' : 'Cancelled', detail, icon: 'ban', hue: 'red' };
  }
}
