import { allocateAmount } from '../money/arithmetic.js';
import { addDays } from '../time/days.js';

/** Returns the full cards, without ids, that a priced line sells. Their `pricePaid` sums to the line's total. */
export function listSoldCards(line, { cardTemplates, customerId, today }) {
  if (line.kind !== 'card') return [];

  const { id: templateId, kind, name, serviceId, sessions, creditValue, validDays, gift } = cardTemplates[line.refId];
  return allocateAmount(line.total, Array(line.qty).fill(1)).map((pricePaid) => ({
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
    expiresAt: validDays ? addDays(today, validDays) : null,
    status: 'active',
  }));
}
