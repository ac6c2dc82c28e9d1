import { readdir } from 'node:fs/promises';
import { hasPermission } from '../../functions/domain/permissions.js';
import { reopenSignedIn, waitForScreen } from '../browser/appDriver.js';
import { createBrowserSalon } from '../browser/browserSalon.js';
import { SCENARIOS } from '../scenarios/index.js';
import { getCasePath, SCREEN_CASES } from '../screens/index.js';

const ROUTES_DIRECTORY = new URL('../../src/navigation/routes/', import.meta.url);

/** Node cannot load the routes' index, whose imports have no extension. */
async function loadRoutes() {
  const fileNames = (await readdir(ROUTES_DIRECTORY)).filter((fileName) => fileName !== 'index.js');
  const modules = await Promise.all(fileNames.map((fileName) => import(new URL(fileName, ROUTES_DIRECTORY))));
  return modules.flatMap((routeModule) => routeModule.default);
}

const ROUTES = await loadRoutes();

function canOpenCase(member, screenCase) {
  return hasPermission(member, ROUTES.find(({ name }) => name === screenCase.route).permission);
}

/** A variant that is named after its member has states that would change the salon if another member entered them. */
function listCaseAliases({ as, variant }, aliases) {
  return aliases && variant !== as ? aliases : [as];
}

function listCaseCaptures({ salonName, salon, demoSalon, as }, screenCase) {
  const isWrittenForCase = salonName === 'demo' && as === screenCase.as;
  async function openScreen(page) {
    await reopenSignedIn(page, salon, { path: await getCasePath(screenCase, demoSalon), as });
    await waitForScreen(page, isWrittenForCase ? screenCase.readyText : /\w/);
  }
  const screenCapture = { directory: `${salonName}/${as}`, name: screenCase.name, openScreen };
  const stateCaptures = Object.entries(screenCase.states ?? {}).map(([stateName, enterState]) => ({
    ...screenCapture,
    name: `${screenCase.name}-${stateName}`,
    enterState,
    // Another member or salon may lack the control that opens the state.
    isOptional: !isWrittenForCase,
  }));
  return [screenCapture, ...stateCaptures];
}

/** A capture is `{ directory, name, openScreen(page), enterState(page), isOptional, needsOwnPage }`. */
export function listSalonCaptures({ salonName, salon, demoSalon, aliases }) {
  // A computed path leads to a record, and the empty salon has none.
  const screenCases = SCREEN_CASES.filter(({ path }) => salonName !== 'empty' || typeof path === 'string');
  return screenCases.flatMap((screenCase) =>
    listCaseAliases(screenCase, aliases)
      .filter((as) => canOpenCase(salon.staff[as], screenCase))
      .flatMap((as) => listCaseCaptures({ salonName, salon, demoSalon, as }, screenCase)),
  );
}

export function listScenarioCaptures() {
  return SCENARIOS.map(({ name, open, needsOwnPage }) => ({
    directory: 'scenarios',
    name,
    openScreen: async (page) => open(page, await createBrowserSalon()),
    needsOwnPage,
  }));
}
