import { buildColumns } from './columns';

const CALENDAR = {
  business: { timezone: 'UTC', closedDays: [], openingHours: null },
  appointments: [],
  schedules: [],
  timeOff: [],
};
const FORMER_MEMBER = {
  id: 'noah',
  active: false,
  startDay: null,
  inactivePeriods: [{ lastDay: '2027-01-04', returnDay: null }],
};

test('a former member’s column is shaded only after their last day', () => {
  const columns = buildColumns(CALENDAR, { days: ['2027-01-04', '2027-01-05'], staff: [FORMER_MEMBER] });

  expect(columns.map((column) => column.unavailablePeriods)).toEqual([
    [],
    [{ kind: 'off_duty', startMinute: 0, endMinute: 1440 }],
  ]);
});
