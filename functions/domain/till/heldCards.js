import { sortBy } from 'remeda';
import { getCardStatus } from '../posting/cardBalance.js';

const NO_END_DAY = '9999-12-31';

/** The cards of `kind` that can pay today, those that end first coming first. */
export function listUsableCards(kind, { cards, today }) {
  const usableCards = Object.values(cards).filter(
    (card) => card.kind === kind && getCardStatus(card, today) === 'active',
  );
  return sortBy(usableCards, (card) => card.expiresAt ?? NO_END_DAY);
}

/** The courses that could cover `cartLine`: the customer's cards, then the course templates that the cart sells. */
export function listMatchingCourses(cartLine, cartLines, facts) {
  if (cartLine.kind !== 'service') return [];
  const soldCourses = cartLines
    .filter((line) => line.kind === 'card')
    .map((line) => facts.cardTemplates[line.refId])
    .map((template) => ({ ...template, sessionsLeft: template.sessions }));
  return [...listUsableCards('course', facts), ...soldCourses].filter((course) => course.serviceId === cartLine.refId);
}

/**
 * Returns each line's `{ courseCardId, sessionsLeftAfter }`, or null when no course covers it. A line's own
 * `courseCardId` is the desk's preference: null declines a course, and undefined takes the first with enough sessions.
 */
export function assignCourses(cartLines, facts) {
  const sessionsLeftById = new Map();
  const getSessionsLeft = (course) => sessionsLeftById.get(course.id) ?? course.sessionsLeft;

  return cartLines.map((line) => {
    if (line.courseCardId === null) return null;
    const courses = listMatchingCourses(line, cartLines, facts).filter((course) => getSessionsLeft(course) >= line.qty);
    const chosenCourse = courses.find((course) => course.id === line.courseCardId) ?? courses[0];
    if (!chosenCourse) return null;

    sessionsLeftById.set(chosenCourse.id, getSessionsLeft(chosenCourse) - line.qty);
    return { courseCardId: chosenCourse.id, sessionsLeftAfter: getSessionsLeft(chosenCourse) };
  });
}
