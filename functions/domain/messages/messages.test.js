import fc from 'fast-check';
import { HOUR_MS, MINUTE_MS } from '../time/durations.js';
import { findContactProblem } from './contact.js';
import { isInQuietHours } from './quietHours.js';
import { composeReminder, getReminderHorizon, getReminderTime } from './reminders.js';
import { countSmsParts } from './smsParts.js';

const timezone = 'Asia/Ho_Chi_Minh';
const parseLocalTime = (text) => Date.parse(`${text}+07:00`);

describe('countSmsParts', () => {
  test('counts 320 plain letters as 3 parts', () => {
    expect(countSmsParts('a'.repeat(320))).toBe(3);
  });

  test('counts 320 letters with one "ễ" as 5 parts', () => {
    expect(countSmsParts(`${'a'.repeat(319)}ễ`)).toBe(5);
  });
});

describe('findContactProblem', () => {
  const trial = { subscriptionStatus: 'trial', trialEndsAt: 1 };

  test.each([
    ['VN', '+84912345678', null],
    ['VN', '+12015550123', 'foreign_number'],
    ['US', '+12015550123', null],
    ['US', '+18762101234', 'foreign_number'],
    ['US', null, 'no_address'],
  ])('for a trial in %s and the phone %s returns %s', (country, phone, expectedProblem) => {
    const business = { ...trial, country };

    expect(findContactProblem({ phone }, { channel: 'sms', business, now: 0 })).toBe(expectedProblem);
  });

  test('accepts a foreign phone once the business subscribes', () => {
    const business = { subscriptionStatus: 'active', country: 'VN' };

    expect(findContactProblem({ phone: '+12015550123' }, { channel: 'sms', business, now: 0 })).toBeNull();
  });
});

describe('isInQuietHours', () => {
  test.each([
    ['07:59', true],
    ['08:00', false],
    ['20:59', false],
    ['21:00', true],
  ])('for an SMS at %s returns %s', (time, expected) => {
    expect(isInQuietHours('sms', parseLocalTime(`2027-03-01T${time}`), timezone)).toBe(expected);
  });
});

describe('getReminderTime', () => {
  test.each([
    ['keeps a daytime SMS', 'sms', 24, '2027-03-02T10:00', '2027-03-01T10:00'],
    ['keeps an e-mail at night', 'email', 3, '2027-03-02T08:00', '2027-03-02T05:00'],
    ['delays a night SMS until the morning', 'sms', 3, '2027-03-02T10:00', '2027-03-02T08:00'],
    ['delays a late-evening SMS until the morning', 'sms', 24, '2027-03-02T21:30', '2027-03-02T08:00'],
    ['advances the SMS for an early visit to the evening before', 'sms', 2, '2027-03-02T08:30', '2027-03-01T20:00'],
  ])('%s', (_name, channel, hoursBefore, start, expectedTime) => {
    const business = { timezone, reminders: { channel, hoursBefore } };

    expect(getReminderTime(parseLocalTime(start), business)).toBe(parseLocalTime(expectedTime));
  });

  function assertForSmsReminders(predicate) {
    const quarterHours = fc.integer({ min: 0, max: 365 * 96 });
    const timezones = fc.constantFrom(timezone, 'Europe/Berlin', 'America/New_York');
    const property = fc.property(
      quarterHours,
      fc.integer({ min: 1, max: 168 }),
      timezones,
      (index, hoursBefore, zone) => {
        const start = Date.UTC(2027, 0, 1) + index * 15 * MINUTE_MS;
        const business = { timezone: zone, reminders: { channel: 'sms', hoursBefore } };
        return predicate({ start, business, reminderTime: getReminderTime(start, business) });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  }

  test('never falls in quiet hours', () => {
    assertForSmsReminders(({ business, reminderTime }) => !isInQuietHours('sms', reminderTime, business.timezone));
  });

  test('gives at least an hour of notice', () => {
    assertForSmsReminders(({ start, reminderTime }) => start - reminderTime >= HOUR_MS);
  });

  test('is a time at which the poll sees the appointment', () => {
    assertForSmsReminders(({ start, business, reminderTime }) => start <= getReminderHorizon(business, reminderTime));
  });
});

test('a reminder SMS with the longest business name fits 320 characters', () => {
  const business = { name: 'N'.repeat(120), phone: '+84912345678', country: 'US', timezone };
  const appointment = { day: '2027-09-22', start: parseLocalTime('2027-09-22T10:00') };

  expect(composeReminder({ appointment, business, channel: 'sms' }).text.length).toBeLessThanOrEqual(320);
});
