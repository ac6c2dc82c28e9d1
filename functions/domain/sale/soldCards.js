import { allocateAmount } from '../money/arithmetic.js';
import { addDays } from '../time/days.js';

/**
 * Returns the full cards, without ids, that a priced line sells. Their `pricePaid` sums to the line's total;
 * `netPrice` excludes any tax that was added on top.
 */
export function listSoldCards(line, { cardTemplates, customerId, today }) {
  if (line.kind !== 'card') return [];

  const { id: templateId, kind, name, serviceId, sessions, creditValue, validDays, gift } = cardTemplates[line.refId];
  const splitPerCard = (amount) => allocateAmount(amount, Array(line.qty).fill(1));
  const netPrices = splitPerCard(line.subtotal - line.discount);
  return splitPerCard(line.total).map((pricePaid, index) => ({
    templateId,
    customerId: gift ? null : customerId,
    kind,
    name,
    serviceId,
    sessions,
    sessionsLeft: sessions,
    creditValue,
    balance: creditValue,
    pricePaid,
    netPrice: netPrices[index],
    expiresAt: validDays ? addDays(today, validDays) : null,
    status: 'active',
  }));
}
