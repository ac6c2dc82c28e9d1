import { configure, render } from '@testing-library/react-native';
import { deleteApp, getApp } from 'firebase/app';
import { execFileSync } from 'node:child_process';
import { Linking } from 'react-native';
import App from '../../App';
import { connectToEmulators } from '../../dev/app/connectToEmulators';
import { HOST } from '../../dev/environment';
import { signInWithToken, signOutUser } from '../../src/services/authSession';
import billing from '../../src/services/billing';
import { createStore } from '../../src/store/createStore';

configure({ asyncUtilTimeout: 60_000 });

beforeAll(() => connectToEmulators(HOST));
afterAll(() => deleteApp(getApp()));

export function loadFixture(name) {
  return JSON.parse(execFileSync(process.execPath, ['test/phone/printFixture.js', name]));
}

/** Renders the whole app as if launched by a link to `path`, signed in when there is a `token`. */
export async function launchApp({ path = '/', token }) {
  await (token ? signInWithToken(token) : signOutUser());
  Linking.getInitialURL.mockResolvedValue(`bluebell://${path.slice(1)}`);
  render(<App store={createStore()} billing={billing} />);
}
