import { DAY_MS, HOUR_MS, MINUTE_MS, shiftDay } from './model/calendar.js';

/** Each starts shortly before a change of the clocks, a leap day or the end of a year. */
const SCENARIOS = [
  { currency: 'VND', country: 'VN', timezone: 'Asia/Ho_Chi_Minh', startDay: '2028-02-27', typicalPrice: 90_000_000 },
  { currency: 'EUR', country: 'DE', timezone: 'Europe/Berlin', startDay: '2027-10-29', typicalPrice: 9000 },
  { currency: 'USD', country: 'US', timezone: 'America/New_York', startDay: '2027-03-12', typicalPrice: 12_000 },
  { currency: 'KWD', country: 'KW', timezone: 'Asia/Kuwait', startDay: '2027-12-29', typicalPrice: 40_000 },
  // The clocks change at midnight, so 5 September has no 00:00.
  { currency: 'CLP', country: 'CL', timezone: 'America/Santiago', startDay: '2027-09-03', typicalPrice: 50_000 },
  // The clocks change by 30 minutes.
  { currency: 'AUD', country: 'AU', timezone: 'Australia/Lord_Howe', startDay: '2027-04-01', typicalPrice: 15_000 },
  { currency: 'GBP', country: 'GB', timezone: 'Europe/London', startDay: '2027-03-26', typicalPrice: 300 },
];

export function getScenario(seed) {
  return SCENARIOS[seed % SCENARIOS.length];
}

/** Mostly minutes later; sometimes another day, or the last millisecond or the first of a day or month. */
export function getNextInstant({ now, today, month, calendar }, random) {
  const { getInstant } = random.pickWeighted([
    { weight: 90, getInstant: () => now + random.nextInt(1000, 20 * MINUTE_MS) },
    { weight: 6, getInstant: () => now + random.nextInt(8 * HOUR_MS, DAY_MS) },
    { weight: 3, getInstant: () => calendar.getDayStart(shiftDay(today, 1)) - random.nextInt(0, 1) },
    { weight: 1, getInstant: () => calendar.getMonthBounds(month).end - random.nextInt(0, 1) },
  ]);
  return Math.max(now + 1, getInstant());
}
