import { getMonth } from '../../functions/domain/time/days.js';
import { getDay } from '../../functions/domain/time/zonedTime.js';
import { buildOpenShiftsQuery } from '../../functions/domain/timekeeping/queries.js';
import { clickButton } from './steps.js';

async function getFlaggedShiftPath(salon) {
  const [shift] = await salon.listRecords('timeEntries', buildOpenShiftsQuery(salon.staff.stylist.id));
  return `/timekeeping/${shift.id}`;
}

async function getPayslipPath(salon) {
  const { timezone } = await salon.getBusiness();
  return `/payroll/${salon.staff.practitioner.id}/${getMonth(getDay(salon.clock.now, timezone))}`;
}

export default [
  { route: 'Staff', path: '/staff', readyText: 'people on the team' },
  {
    route: 'StaffMember',
    path: (salon) => `/staff/${salon.staff.practitioner.id}`,
    readyText: 'an hour',
    states: { deactivate: clickButton('Deactivate') },
  },
  { route: 'StaffForm', path: (salon) => `/staff/edit?staffId=${salon.staff.practitioner.id}`, readyText: 'Base pay' },
  {
    route: 'Timekeeping',
    path: '/timekeeping',
    readyText: 'Total hours',
    states: { add: clickButton('Add shift'), person: clickButton('Whose shifts'), flagged: clickButton('Review') },
  },
  { route: 'Timekeeping', variant: 'own', as: 'practitioner', path: '/timekeeping', readyText: 'Total hours' },
  {
    route: 'Shift',
    path: getFlaggedShiftPath,
    readyText: 'History',
    states: { correct: clickButton('Correct'), remove: clickButton('Remove') },
  },
  {
    route: 'Payroll',
    path: '/payroll',
    readyText: 'Left to pay',
    states: { markPaid: clickButton('Mark paid'), commissionBase: clickButton('Commission is based on') },
  },
  {
    route: 'Payslip',
    path: getPayslipPath,
    readyText: 'How it adds up',
    states: {
      shifts: clickButton('Hours'),
      commission: clickButton('Commission'),
      tips: clickButton('Tips'),
      adjustment: clickButton('Bonus, deduction or advance'),
      takeBack: clickButton('Course fee'),
    },
  },
  { route: 'Earnings', as: 'practitioner', path: '/my-pay', readyText: 'How it adds up' },
];
