// Prints the JSON that the phone tests need from the Admin SDK, which does not load under the React Native presets.
import { findDemoSalon } from '../../dev/demo/demoSalon.js';
import { getCasePath, SCREEN_CASES } from '../screens/index.js';

async function resolveScreenCases() {
  const salon = await findDemoSalon();
  const resolveCase = async (screenCase) => [
    screenCase.name,
    { path: await getCasePath(screenCase, salon), token: await salon.createSignInToken(screenCase.as) },
  ];
  return Object.fromEntries(await Promise.all(SCREEN_CASES.map(resolveCase)));
}

const FIXTURES = { screenCases: resolveScreenCases };

console.log(JSON.stringify(await FIXTURES[process.argv[2]]()));
