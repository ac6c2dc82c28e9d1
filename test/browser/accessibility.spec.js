import axe from 'axe-core';
import { SCENARIOS } from '../scenarios/index.js';
import { getCasePath, SCREEN_CASES } from '../screens/index.js';
import { reopenSignedIn, waitForLoadingToEnd, waitForQueries, waitForScreen } from './appDriver.js';
import { expect, isolatedTest, test } from './fixtures.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

/** A Modal gets its role one render after it mounts. */
function waitForModalRole(page) {
  return page.waitForFunction(() => {
    const dialog = [...document.querySelectorAll('[aria-modal]')].at(-1);
    return !dialog || dialog.role === 'dialog';
  });
}

/** Audits the topmost dialog, or the whole page when none is open. */
async function listSeriousViolations(page) {
  await waitForQueries(page);
  await waitForLoadingToEnd(page);
  await waitForModalRole(page);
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

      expect(await listSeriousViolations(page)).toEqual([]);
    });
  }
}

for (const { name, open, needsOwnPage } of SCENARIOS) {
  const scenarioTest = needsOwnPage ? isolatedTest : test;
  scenarioTest(`${name} has no serious accessibility violation`, async ({ page, salon }) => {
    if (needsOwnPage) await page.goto('/');

    await open(page, salon);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

test('a list that overflows and holds no control has no serious accessibility violation', async ({
  page,
  demoSalon,
}) => {
  await page.setViewportSize({ width: 390, height: 120 });

  await openCase(
    page,
    demoSalon,
    SCREEN_CASES.find(({ name }) => name === 'ChartAccessLog'),
  );

  expect(await listSeriousViolations(page)).toEqual([]);
});
