import { formatFreeTime } from './freeTimeText';

const CLOCK = { now: Date.parse('2027-03-01T14:20:00Z'), timezone: 'UTC' };
const CLOSED_PERIODS = [
  { startMinute: 0, endMinute: 9 * 60 },
  { startMinute: 18 * 60, endMinute: 24 * 60 },
];

function createBlock(startHour, cleanupEndHour, status = 'confirmed') {
  return { appointment: { status }, startMinute: startHour * 60, cleanupEndMinute: cleanupEndHour * 60 };
}

test.each([
  ['lists the gaps around a visit', { blocks: [createBlock(10, 11.25)] }, 'Free 9:00–10:00, 11:15–18:00'],
  ['ignores a cancelled visit', { blocks: [createBlock(10, 11, 'cancelled')] }, 'Free 9:00–18:00'],
  ['omits the elapsed part of today', { day: '2027-03-01' }, 'Free 14:30–18:00'],
  ['reports a full day', { blocks: [createBlock(9, 18)] }, 'No free time'],
  ['returns null for a past day', { day: '2027-02-28' }, null],
  ['returns null for a day off', { unavailablePeriods: [{ startMinute: 0, endMinute: 24 * 60 }] }, null],
  ['omits midnight', { unavailablePeriods: [], blocks: [createBlock(10, 11)] }, 'Free until 10:00, from 11:00'],
  [
    'keeps the five longest gaps',
    { blocks: [9.25, 11, 12, 13, 14].map((hour) => createBlock(hour, hour + 0.5)) },
    'Free 9:45–11:00, 11:30–12:00, 12:30–13:00, 13:30–14:00, 14:30–18:00 and 1 more',
  ],
])('formatFreeTime %s', (_name, columnFields, expectedText) => {
  const column = { day: '2027-03-02', blocks: [], unavailablePeriods: CLOSED_PERIODS, ...columnFields };

  expect(formatFreeTime(column, CLOCK)).toBe(expectedText);
});
