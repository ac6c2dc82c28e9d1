import { AxeBuilder } from '@axe-core/playwright';
import { getCasePath, SCREEN_CASES } from '../screens/index.js';
import { openSignedIn, waitForScreen } from './appDriver.js';
import { expect, test } from './fixtures.js';
import { OPEN_SIGN_IN_STEP_BY_NAME } from './signInSteps.js';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.slice(0, 3).map((node) => node.html) }));
}

for (const screenCase of SCREEN_CASES) {
  test(`${screenCase.name} has no serious accessibility violation`, async ({ page, demoSalon }) => {
    await openSignedIn(page, demoSalon, { path: await getCasePath(screenCase, demoSalon), as: screenCase.as });
    await waitForScreen(page, screenCase.readyText);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

for (const [name, openStep] of Object.entries(OPEN_SIGN_IN_STEP_BY_NAME)) {
  test(`${name} has no serious accessibility violation`, async ({ page }) => {
    await openStep(page);

    expect(await listSeriousViolations(page)).toEqual([]);
  });
}

test.describe('a sheet opened by keyboard', () => {
  const getOpener = (page) => page.getByRole('button', { name: 'Delete my account' });

  test.beforeEach(async ({ page, demoSalon }) => {
    await openSignedIn(page, demoSalon, { path: '/settings' });
    await getOpener(page).press('Enter');
    await page.getByRole('dialog').waitFor();
  });

  test('keeps the focus when tabbing past its last control', async ({ page }) => {
    await page.getByRole('dialog').getByRole('button').last().press('Tab');

    await expect(page.getByRole('dialog').getByRole('button', { name: 'Close' })).toBeFocused();
  });

  test('returns the focus to its opener', async ({ page }) => {
    await page.keyboard.press('Escape');

    await expect(getOpener(page)).toBeFocused();
  });
});
