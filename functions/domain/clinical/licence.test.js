import { catchRefusal } from '../refusal.js';
import { assertCanPerform, canPerform } from './licence.js';

const licence = { number: 'MD-1', issuer: 'Medical Board', expiresAt: '2027-03-31' };
const LICENSED_VISIT = {
  service: { id: 'laser', name: 'Laser', isClinical: true },
  member: { name: 'Dana Diaz', isDoctor: true },
  profile: { serviceIds: [], licence },
  day: '2027-03-31',
};

function getRefusalReason(overrides) {
  return catchRefusal(() => assertCanPerform({ ...LICENSED_VISIT, ...overrides })).refusal?.reason;
}

describe('assertCanPerform', () => {
  test('accepts a doctor on the last day of the licence', () => {
    expect(getRefusalReason({})).toBeUndefined();
  });

  test('accepts anyone for a service that is not clinical', () => {
    expect(getRefusalReason({ service: { isClinical: false }, member: null, profile: null })).toBeUndefined();
  });

  test.each([
    ['the day after the licence ends', { day: '2027-04-01' }, 'licence_not_valid'],
    ['a doctor with no profile', { profile: null }, 'licence_not_valid'],
    ['a licence holder who is no longer a doctor', { member: { name: 'Dana', isDoctor: false } }, 'doctor_required'],
    ['a line with no performer', { member: null, profile: null }, 'doctor_required'],
  ])('refuses %s', (_description, overrides, expectedReason) => {
    expect(getRefusalReason(overrides)).toBe(expectedReason);
  });
});

describe('canPerform', () => {
  test('treats an empty service list as all services', () => {
    expect(canPerform(LICENSED_VISIT)).toBe(true);
  });

  test('is false for a service that the profile omits', () => {
    expect(canPerform({ ...LICENSED_VISIT, profile: { serviceIds: ['peel'], licence } })).toBe(false);
  });

  test('is false after the licence ends', () => {
    expect(canPerform({ ...LICENSED_VISIT, day: '2027-04-01' })).toBe(false);
  });
});
