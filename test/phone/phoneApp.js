import { configure, render } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Linking } from 'react-native';
import App from '../../App';
import { connectToEmulators } from '../../dev/app/connectToEmulators';
import { HOST } from '../../dev/environment';
// Compiling the screens on demand would block the event loop for longer than Firestore's connection timeout.
import '../../src/screens/deferredScreens';
import { signInWithToken, signOutUser } from '../../src/services/authSession';
import billing from '../../src/services/billing';
import { createStore } from '../../src/store/createStore';

configure({ asyncUtilTimeout: 60_000 });

beforeAll(() => connectToEmulators(HOST));
beforeEach(() => {
  // Snapshots and timers update state at any moment, so React's warning about updates outside `act` does not apply.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterAll(() => deleteApp(getApp()));

export async function loadFixture(name) {
  const { stdout } = await promisify(execFile)(process.execPath, ['test/phone/printFixture.js', name]);
  return JSON.parse(stdout);
}

/** Renders the whole app with a new store, as if launched by a link to `path`. */
export function renderApp(path) {
  Linking.getInitialURL.mockResolvedValue(`bluebell://${path.slice(1)}`);
  render(<App store={createStore()} billing={billing} />);
}

/** Renders the app signed in with `token`, or signed out when there is none. */
export async function launchApp({ path = '/', token }) {
  await (token ? signInWithToken(token) : signOutUser());
  renderApp(path);
}
