import { groupBy, mapValues, sumBy } from 'remeda';
import { getCardStatus, getRemainingUnits } from '../posting/cardBalance.js';
import { Refusal } from '../refusal.js';
import { listSoldCards } from './soldCards.js';

/** `units` is sessions for a course and minor units for a prepaid card. A gift voucher has no customer. */
export function assertCardCovers(card, units, { customerId, today }) {
  const { name, expiresAt } = card;
  if (card.customerId && card.customerId !== customerId) throw new Refusal('card_of_other_customer', { name });

  const status = getCardStatus(card, today);
  if (status !== 'active') throw new Refusal('card_unusable', { name, status, expiresAt });

  const remaining = getRemainingUnits(card);
  if (units > remaining) {
    throw new Refusal(card.kind === 'course' ? 'insufficient_sessions' : 'insufficient_balance', { name, remaining });
  }
}

/** Returns `{ courseCardId: sessionCount }`. */
export function sumSessionsByCourse(lines) {
  const linesByCourse = groupBy(lines, (line) => line.courseCardId ?? undefined);
  return mapValues(linesByCourse, (courseLines) => sumBy(courseLines, (line) => line.qty));
}

/** Returns the stored card with that id, else the first card that the priced `lines` sell from that template. */
function findCourseCard(courseCardId, lines, facts) {
  if (Object.hasOwn(facts.cards, courseCardId)) return facts.cards[courseCardId];
  return lines.flatMap((line) => listSoldCards(line, facts)).find((card) => card.templateId === courseCardId);
}

export function assertCoursesCover(lines, facts) {
  const sessionsByCourse = sumSessionsByCourse(lines);
  for (const { courseCardId, refId, name } of lines.filter((line) => line.courseCardId)) {
    const card = findCourseCard(courseCardId, lines, facts);
    if (card?.kind !== 'course' || card.serviceId !== refId) throw new Refusal('course_mismatch', { name });
    assertCardCovers(card, sessionsByCourse[courseCardId], facts);
  }
}
