import { toSalonInstant } from '../../../support/appointmentBuilders.js';
import { DEFAULT_NOW } from '../../../support/testSalon.js';

const MEMBER_FIELDS = {
  name: 'Zara Quinn',
  phone: '0912345678',
  email: 'zara@example.com',
  role: 'manager',
  isDoctor: false,
  takesBookings: true,
  active: true,
  startDay: '2027-01-01',
  payBasis: 'hourly',
  baseRate: 50_000,
  rateFrom: '2027-02',
  commissionRates: { service: 12.5, product: 7.5, card: 2.5 },
};
const month = '2027-03';
const reason = 'As agreed';

function createShiftTimes(day) {
  return { clockIn: toSalonInstant('07:00', day), clockOut: toSalonInstant('08:30', day) };
}

export function createTeamInputs(ids) {
  const staffId = ids.practitioner;
  return {
    'saveStaff: new': MEMBER_FIELDS,
    'saveStaff: own promotion': { id: ids.manager, name: 'Marco Mills', role: 'owner' },
    'saveStaff: deactivation': { id: staffId, name: 'Priya Patel', active: false, lastDay: '2027-03-01' },
    inviteStaff: { id: ids.invitedMember },
    withdrawInvitation: { id: ids.invitedMember },
    'recordClockEvent: the manager clocks in': { staffId: ids.manager, direction: 'in', at: DEFAULT_NOW },
    'recordClockEvent: the doctor clocked in earlier': { staffId: ids.doctor, direction: 'in', at: DEFAULT_NOW - 1 },
    'recordClockEvent: the practitioner clocks out': { staffId, direction: 'out', at: DEFAULT_NOW },
    'saveTimeEntry: correction': { id: ids.shift, staffId, ...createShiftTimes('2027-02-26'), reason },
    'saveTimeEntry: closing an open shift': { id: ids.openShift, staffId, ...createShiftTimes('2027-03-01'), reason },
    removeTimeEntry: { id: ids.shift, reason },
    'getPayroll: of everyone': { month },
    'getPayroll: of the practitioner': { month, staffId },
    addPayAdjustment: { staffId, month, kind: 'advance', amount: 100_000, reason, account: 'drawer' },
    reversePayAdjustment: { id: ids.payAdjustment, reason },
    payPayroll: { staffId, month, account: 'bank', expectedPayable: 100_000 },
  };
}
