import { canCardPay, isBillable } from '../model/checkoutConditions.js';
import { listByCustomer } from '../model/state.js';

function generateServiceLines(state, random) {
  return [{ kind: 'service', refId: random.pickRecord(state.services).id, qty: random.pickOne([1, 1, 2, 3]) }];
}

function generateProductLines(state, random) {
  const product = random.pickRecord(state.products, ({ active }) => active);
  return product ? [{ kind: 'product', refId: product.id, qty: random.nextQuantity(3) }] : [];
}

function createSessionLine({ id, serviceId }, random) {
  return { kind: 'service', refId: serviceId, qty: random.nextBoolean(0.85) ? 1 : 2, courseCardId: id };
}

/** Sells a card, and sometimes uses a course's first session in the same sale. */
function generateCardLines(state, random, customerId) {
  const template = random.pickRecord(state.cardTemplates, ({ gift }) => gift || customerId);
  if (!template) return [];
  const line = { kind: 'card', refId: template.id, qty: random.pickOne([1, 1, 1, 2, 3]) };
  return template.kind === 'course' && random.nextBoolean(0.4) ? [line, createSessionLine(template, random)] : [line];
}

function generateSessionLines(state, random, customerId) {
  const courses = listByCustomer(state.cards, customerId).filter((card) => card.kind === 'course');
  const course = random.pickRecord(courses, (card) => canCardPay(state, card, { customerId, units: 1 }));
  return course ? [createSessionLine(course, random)] : [];
}

const LINE_GENERATORS = [
  { weight: 3, generate: generateServiceLines },
  { weight: 3, generate: generateProductLines },
  { weight: 2, generate: generateCardLines },
  { weight: 3, generate: generateSessionLines },
];

function addLineOptions(state, random, line) {
  const performerId = random.nextBoolean(0.8) ? random.pickRecord(state.staff, ({ active }) => active).id : null;
  if (line.courseCardId || random.nextBoolean(0.85)) return { ...line, performerId };
  const unitPrice = random.nextAmount();
  const discount = random.nextInt(0, Math.floor(unitPrice * line.qty));
  return { ...line, performerId, unitPrice, discount, reason: 'Agreed price' };
}

function listAppointmentLines(state, customerId) {
  return listByCustomer(state.appointments, customerId)
    .filter(isBillable)
    .flatMap(({ id, serviceIds }) =>
      serviceIds.map((refId) => ({ kind: 'service', refId, qty: 1, appointmentId: id })),
    );
}

/** Pays a booked service with one of the customer's courses, if one fits. */
function addCourse(state, line, customerId) {
  const course = listByCustomer(state.cards, customerId).find(
    (card) => card.serviceId === line.refId && canCardPay(state, card, { customerId, units: 1 }),
  );
  return { ...line, courseCardId: course?.id };
}

export function generateCartLines(state, random, customerId) {
  const appointmentLines = listAppointmentLines(state, customerId).map((line) => addCourse(state, line, customerId));
  const otherLines = random
    .nextArray(1, 4, () => random.pickWeighted(LINE_GENERATORS).generate(state, random, customerId))
    .flat()
    .map((line) => addLineOptions(state, random, line));
  return [...appointmentLines, ...otherLines];
}
