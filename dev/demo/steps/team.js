import { switchBusiness } from '../../../functions/auth/switchBusiness.js';
import { addDays, countDaysBetween, getMonth } from '../../../functions/domain/time/days.js';
import { createVerifiedAuth } from '../business.js';

const MEMBERS = {
  manager: { name: 'Rosa Marin', role: 'manager', takesBookings: false, payBasis: 'monthly', baseRate: 240_000 },
  practitioner: { name: 'Mai Pham', payBasis: 'hourly', baseRate: 2200, commissionRates: { product: 5, card: 3 } },
  doctor: { name: 'Dr. Anika Shah', isDoctor: true, payBasis: 'monthly', baseRate: 380_000 },
  beautician: { name: 'Jo Keller', payBasis: 'hourly', baseRate: 2000 },
  stylist: { name: 'Theo Grant', payBasis: 'hourly', baseRate: 2100 },
};
const HOURLY_ALIASES = ['practitioner', 'beautician', 'stylist'];
const CLOCKED_DAY_COUNT = 5;
const START_MINUTE = 8 * 60 + 40;
const END_MINUTE = 17 * 60;

function recordClockEvent(salon, { alias, direction, day, minuteOfDay }) {
  salon.setClock(day, minuteOfDay);
  const input = { staffId: salon.staff[alias].id, direction, at: salon.clock.now };
  return salon.runCommand('recordClockEvent', input, { as: alias });
}

export async function setUp(salon) {
  const { id: ownerId, name: ownerName } = salon.staff.owner;
  await salon.runCommand('saveStaff', { id: ownerId, name: ownerName, takesBookings: false });

  for (const [index, [alias, member]] of Object.entries(MEMBERS).entries()) {
    const email = `${alias}@willow.example`;
    const { id } = await salon.runCommand('saveStaff', {
      ...member,
      email,
      phone: `201 555 019${index}`,
      startDay: `202${index + 1}-03-01`,
    });
    await switchBusiness(salon.dependencies, { auth: await createVerifiedAuth(email), data: { businessId: salon.id } });
    salon.staff[alias] = await salon.getRecord('staff', id);
  }
}

export async function runPastDay(salon, day) {
  const daysAgo = countDaysBetween(day, salon.today);
  if (daysAgo > CLOCKED_DAY_COUNT) return;

  for (const [index, alias] of HOURLY_ALIASES.entries()) {
    const offsetMinutes = (daysAgo * 7 + index * 11) % 20;
    await recordClockEvent(salon, { alias, direction: 'in', day, minuteOfDay: START_MINUTE + offsetMinutes });
    // The stylist did not clock out yesterday, so the owner has a flagged shift to correct.
    if (alias === 'stylist' && daysAgo === 1) continue;
    // Three days ago they remembered only after midnight, which flags a second shift.
    const isLate = alias === 'stylist' && daysAgo === 3;
    const time = isLate
      ? { day: addDays(day, 1), minuteOfDay: 90 }
      : { day, minuteOfDay: END_MINUTE + offsetMinutes * 3 };
    await recordClockEvent(salon, { alias, direction: 'out', ...time });
  }
}

async function addPayrollRecords(salon) {
  const month = getMonth(salon.today);
  const adjustment = { staffId: salon.staff.practitioner.id, month, account: 'bank' };
  await salon.runCommand('addPayAdjustment', { ...adjustment, kind: 'bonus', amount: 7500, reason: 'Most rebookings' });
  await salon.runCommand('addPayAdjustment', { ...adjustment, kind: 'advance', amount: 12_000, reason: 'Course fee' });

  const partTimer = { name: 'Sam Ortiz', takesBookings: false, payBasis: 'monthly', baseRate: 26_000 };
  const { id: staffId } = await salon.runCommand('saveStaff', partTimer);
  await salon.runCommand('payPayroll', { staffId, month, account: 'bank' });
}

export async function runToday(salon) {
  await addPayrollRecords(salon);
  await salon.runCommand('saveStaff', {
    name: 'Nina Berg',
    role: 'manager',
    takesBookings: false,
    email: 'nina@willow.example',
  });
  for (const [index, alias] of ['manager', 'practitioner', 'doctor', 'beautician'].entries()) {
    await recordClockEvent(salon, { alias, direction: 'in', day: salon.today, minuteOfDay: START_MINUTE + index * 4 });
  }
}
