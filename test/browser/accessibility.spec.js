import axe from 'axe-core';
import { getCasePath, SCREEN_CASES } from '../screens/index.js';
import { reopenSignedIn, waitForLoadingToEnd, waitForScreen } from './appDriver.js';
import { expect, isolatedTest, test } from './fixtures.js';
import { OPEN_SIGN_IN_STEP_BY_NAME } from './signInSteps.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** Audits the topmost dialog, or the whole page when none is open. */
async function listSeriousViolations(page) {
  if (await page.evaluate(() => !globalThis.axe)) await page.addScriptTag({ content: axe.source });
  const violations = await page.evaluate(async () => {
    const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
    const results = await globalThis.axe.run(dialog ?? document, { resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .map(({ id, nodes }) => ({ id, elements: nodes.slice(0, 3).map((node) => node.html) }));
}

async function openCase(page, demoSalon, screenCase) {
  await reopenSignedIn(page, demoSalon, { path: await getCasePath(screenCase, demoSalon), as: screenCase.as });
  await waitForScreen(page, screenCase.readyText);
}

for (const screenCase of SCREEN_CASES) {
  test(`${screenCase.name} has no serious accessibility violation`, async ({ page, demoSalon }) => {
    await openCase(page, demoSalon, screenCase);

    expect(await listSeriousViolations(page)).toEqual([]);
  });

  for (const [stateName, enterState] of Object.entries(screenCase.states ?? {})) {
    test(`${screenCase.name}-${stateName} has no serious accessibility violation`, async ({ page, demoSalon }) => {
      await openCase(page, demoSalon, screenCase);

      await enterState(page);
      await waitForLoadingToEnd(page);

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}

for (const [name, openStep] of Object.entries(OPEN_SIGN_IN_STEP_BY_NAME)) {
  isolatedTest(`${name} has no serious accessibility violation`, async ({ page }) => {
    await openStep(page);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}
