import { execFileSync } from 'node:child_process';
import { HOUR_MS } from './durations.js';
import { getDay, getDayEnd, getDayStart, getInstant, getMinuteOfDay } from './zonedTime.js';

test('getDay puts 2027-02-28T23:30Z on 1 March in Ho Chi Minh City', () => {
  expect(getDay(Date.parse('2027-02-28T23:30Z'), 'Asia/Ho_Chi_Minh')).toBe('2027-03-01');
});

test('getInstant uses the offset in force on that day', () => {
  expect(getInstant('2027-11-08', 10 * 60, 'America/New_York')).toBe(Date.parse('2027-11-08T15:00Z'));
});

test('getMinuteOfDay returns the local time of the given zone', () => {
  expect(getMinuteOfDay(Date.parse('2027-11-08T15:00Z'), 'America/New_York')).toBe(10 * 60);
});

test('10:00 in New York on 8 November is 15:00Z and shows as 10:00 on a device in Tokyo', () => {
  const script = `
    import { formatTime } from './functions/domain/time/timeText.js';
    import { getInstant } from './functions/domain/time/zonedTime.js';
    const start = getInstant('2027-11-08', 10 * 60, 'America/New_York');
    console.log(new Date(start).toISOString(), formatTime(start, 'America/New_York'));`;

  // A subprocess, because a Jest test cannot change its own time zone.
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
    env: { TZ: 'Asia/Tokyo' },
  });

  expect(String(output).trim()).toBe('2027-11-08T15:00:00.000Z 10:00');
});

test('getDayEnd is the first instant of the next local day', () => {
  expect(getDayEnd('2027-03-31', 'Asia/Ho_Chi_Minh')).toBe(Date.parse('2027-03-31T17:00Z'));
});

test('the day on which daylight saving ends lasts 25 hours', () => {
  expect(getDayEnd('2027-10-31', 'Europe/Berlin') - getDayStart('2027-10-31', 'Europe/Berlin')).toBe(25 * HOUR_MS);
});
