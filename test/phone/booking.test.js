import { screen } from '@testing-library/react-native';
import { launchApp, loadFixture } from './phoneApp';
import { pressByLabel, pressByRole, pressByText } from './phoneDriver';

test('a known customer is booked from a slot', async () => {
  const consoleError = jest.spyOn(console, 'error');
  const { token } = await loadFixture('newSalon');
  await launchApp({ path: '/calendar', token });

  await pressByLabel('Book Dana Diaz at 11:00');
  await pressByText('Ana Ruiz');
  await pressByRole('radio', /Hot stone massage/);
  await pressByRole('button', 'Book appointment');

  expect(await screen.findByLabelText('11:00 Ana Ruiz, Hot stone massage with Dana Diaz, Confirmed')).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});
