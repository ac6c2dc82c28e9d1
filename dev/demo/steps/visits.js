import { range, sortBy } from 'remeda';
import { addDays, countDaysBetween } from '../../../functions/domain/time/days.js';
import { MINUTE_MS } from '../../../functions/domain/time/durations.js';
import { checkOutVisit } from '../sales.js';

const PAST_VISITS_PER_DAY = 3;

/** Today's visits as `[staff alias, service alias, start hour]`. Past days cycle through the same list. */
const DAY_PLAN = [
  ['practitioner', 'hotStone', 10.25],
  ['doctor', 'peel', 9.5],
  ['beautician', 'expressFacial', 9],
  ['stylist', 'cut', 9.25],
  ['practitioner', 'deepTissue', 9],
  ['beautician', 'facial', 10],
  ['doctor', 'laser', 11],
  ['stylist', 'color', 11],
  ['beautician', 'gelNails', 11.5],
  ['practitioner', 'swedish', 12.5],
  ['doctor', 'peel', 13.5],
  ['stylist', 'cut', 14],
  ['beautician', 'facial', 14.5],
  ['practitioner', 'deepTissue', 15],
  ['doctor', 'laser', 15.5],
  ['stylist', 'cut', 16],
];

async function bookVisit(salon, { day, planIndex, customer }) {
  const [staffAlias, serviceAlias, startHour] = DAY_PLAN[planIndex];
  const service = salon.services[serviceAlias];
  const input = {
    customerId: customer.id,
    staffId: salon.staff[staffAlias].id,
    serviceIds: [service.id],
    start: salon.getInstant(day, startHour * 60),
  };
  salon.setClock(day, 8 * 60);
  const { id } = await salon.runCommand('saveAppointment', { ...input, override: true }, { as: 'manager' });
  return { ...input, id, service, end: input.start + service.durationMin * MINUTE_MS };
}

function setStatusAt(salon, visit, status, instant) {
  salon.clock.now = instant;
  return salon.runCommand('setAppointmentStatus', { id: visit.id, status }, { as: 'manager' });
}

/** Takes the visit as far as it would have come by the time the demo started. */
async function advanceVisit(salon, visit, { visitIndex, isCheckedOut = true }) {
  if (visit.start > salon.startedAt) return;
  await setStatusAt(salon, visit, 'checked_in', visit.start);
  if (visit.end > salon.startedAt) return;
  await setStatusAt(salon, visit, 'completed', visit.end);
  if (isCheckedOut) await checkOutVisit(salon, visit, visitIndex);
}

/** Books every visit, then advances them in the order of their ends, so that invoice numbers follow the clock. */
async function runVisits(salon, day, visitPlans) {
  const bookings = [];
  for (const plan of visitPlans) bookings.push({ plan, visit: await bookVisit(salon, { ...plan, day }) });
  for (const { plan, visit } of sortBy(bookings, (booking) => booking.visit.end)) {
    if (plan.isNoShow) await setStatusAt(salon, visit, 'no_show', visit.end);
    else await advanceVisit(salon, visit, plan);
  }
}

export async function setUp(salon) {
  const licence = { number: 'MD-20417', issuer: 'State Medical Board', expiresAt: addDays(salon.today, 48) };
  await salon.runCommand('savePractitionerProfile', { staffId: salon.staff.doctor.id, licence });
}

export async function runPastDay(salon, day) {
  const firstVisitIndex = countDaysBetween(day, salon.today) * PAST_VISITS_PER_DAY;
  const visitPlans = range(firstVisitIndex, firstVisitIndex + PAST_VISITS_PER_DAY).map((visitIndex) => {
    const planIndex = visitIndex % DAY_PLAN.length;
    // The first customer holds a course for the first service of the plan.
    const customer = salon.customers[planIndex === 0 ? 0 : visitIndex % salon.customers.length];
    return { planIndex, customer, visitIndex, isNoShow: visitIndex % 19 === 0 };
  });
  await runVisits(salon, day, visitPlans);
}

export async function runToday(salon) {
  const visitPlans = range(0, DAY_PLAN.length).map((planIndex) => ({
    planIndex,
    customer: salon.customers[planIndex],
    visitIndex: planIndex,
    isNoShow: planIndex === 2,
    isCheckedOut: planIndex % 5 !== 0,
  }));
  await runVisits(salon, salon.today, visitPlans);
}
