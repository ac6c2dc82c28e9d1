import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { disableNetwork, getFirestore } from 'firebase/firestore';
import { connectToEmulators } from '../../dev/app/connectToEmulators';
import { HOST } from '../../dev/environment';
import { launchApp, loadFixture, renderApp } from './phoneApp';
import { fillField, pressByRole } from './phoneDriver';

/** Replaces the Firebase app with one that has no connection, so that only device storage survives. */
async function restartBackendOffline() {
  await deleteApp(getApp());
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  NetInfo.addEventListener.mockImplementation((listener) => {
    listener({ isConnected: false });
    return jest.fn();
  });
  connectToEmulators(HOST);
  await disableNetwork(getFirestore());
}

beforeAll(async () => {
  const { token } = await loadFixture('newSalon');
  await launchApp({ path: '/calendar', token });
  await screen.findByLabelText(/^10:00 Linh Tran/);
  await pressByRole('tab', 'Customers');
  await screen.findByText('Ana Ruiz');
  screen.unmount();
  await restartBackendOffline();
});

describe('after a restart with no connection', () => {
  beforeEach(() => renderApp('/'));

  test('the Calendar shows the day’s visits and the offline notice', async () => {
    await pressByRole('tab', 'Calendar');

    expect(await screen.findByLabelText(/^10:00 Linh Tran/)).toBeOnTheScreen();
    expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  });

  test('Customers can be searched', async () => {
    await pressByRole('tab', 'Customers');
    await screen.findByText('Linh Tran');

    await fillField('Search by name or phone', 'ana');

    expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
    expect(screen.queryByText('Linh Tran')).not.toBeOnTheScreen();
  });
});
