import { addDays } from '../time/days.js';
import { formatLicenceExpiry, getLicenceStatus } from './licenceStatus.js';

const TODAY = '2027-03-01';
const createLicence = (daysLeft) => ({ expiresAt: addDays(TODAY, daysLeft) });

test.each([
  [61, 'valid'],
  [60, 'first_warning'],
  [15, 'first_warning'],
  [14, 'final_warning'],
  [0, 'final_warning'],
  [-1, 'expired'],
])('a licence with %i days left has status %s', (daysLeft, expectedStatus) => {
  expect(getLicenceStatus(createLicence(daysLeft), TODAY)).toBe(expectedStatus);
});

test.each([
  [14, 'ends in 14 days'],
  [1, 'ends tomorrow'],
  [0, 'ends today'],
  [-1, 'ended on 28 February 2027'],
])('a licence with %i days left is formatted as "%s"', (daysLeft, expectedText) => {
  expect(formatLicenceExpiry(createLicence(daysLeft), TODAY)).toBe(expectedText);
});
