import { screen } from '@testing-library/react-native';
import { launchApp, loadFixture } from './phoneApp';
import { fillField, pressByRole, pressByText } from './phoneDriver';

let consoleError;
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockClear();
});

test('a checked-in visit is completed and paid, and its receipt opens', async () => {
  const { token, appointmentId } = await loadFixture('newSalon');
  await launchApp({ path: `/calendar/appointments/${appointmentId}`, token });

  await pressByRole('button', 'Complete and check out');
  await pressByRole('radio', 'Card');
  await pressByRole('button', 'Charge ₫500,000');

  expect(await screen.findByText('Invoice 1 · Linh Tran')).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test('a discounted line and the cash received give the change', async () => {
  const { token } = await loadFixture('newSalon');
  await launchApp({ path: '/checkout', token });

  await pressByText('Add item');
  await pressByText('Hot stone massage');
  await pressByText('Hot stone massage');
  await fillField('Discount', '50,000');
  await fillField('Reason', 'Kept waiting');
  await pressByText('Done');
  await screen.findByText('₫50,000 off', { exact: false });
  await fillField('Cash received', '600000');

  expect(await screen.findByText('Charge ₫450,000 · ₫150,000 change')).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});
