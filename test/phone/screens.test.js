import { screen } from '@testing-library/react-native';
import { ROUTES } from '../../src/navigation/routes';
import { SCREEN_CASES } from '../screens';
import { launchApp, loadFixture } from './phoneApp';

let launchOptionsByCase;
let consoleError;

beforeAll(async () => {
  launchOptionsByCase = await loadFixture('screenCases');
});
beforeEach(() => {
  consoleError = jest.spyOn(console, 'error').mockClear();
});

test('every route has a screen case', () => {
  const uncoveredRoutes = ROUTES.filter(({ name }) => !SCREEN_CASES.some((screenCase) => screenCase.route === name));

  expect(uncoveredRoutes).toEqual([]);
});

test.each(SCREEN_CASES)('$name shows its data without a React error', async ({ name, readyText }) => {
  await launchApp(launchOptionsByCase[name]);

  const readyElements = await screen.findAllByText(readyText, { exact: false });
  screen.unmount();

  expect(readyElements).not.toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});
