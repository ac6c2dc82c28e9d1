import { getLicenceNotice } from './licenceDisplay';

const DOCTOR = { id: 'dana', name: 'Dana Diaz', licence: { expiresAt: '2027-03-03' } };

test.each([
  { canManage: false, expectedMessage: 'Your licence ends in 2 days. Ask the owner to record its renewal.' },
  { canManage: true, expectedMessage: 'Your licence ends in 2 days.' },
])('with canManage $canManage, the own notice is "$expectedMessage"', ({ canManage, expectedMessage }) => {
  const { message } = getLicenceNotice(DOCTOR, { viewerId: DOCTOR.id, canManage, today: '2027-03-01' });

  expect(message).toBe(expectedMessage);
});
