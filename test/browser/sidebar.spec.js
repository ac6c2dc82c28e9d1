import { expect, isolatedTest as test } from './fixtures.js';
import { DESK_VIEWPORT } from './viewports.js';

test.use({ viewport: DESK_VIEWPORT });

for (const itemNames of [['Invoices'], ['Invoices', 'Debts']]) {
  test(`the browser’s Back returns Home after opening ${itemNames.join(' and ')}`, async ({ page, openApp }) => {
    await openApp('/');
    for (const name of itemNames) {
      await page.getByRole('navigation').getByRole('button', { name }).click();
      await page.waitForURL(`**/${name.toLowerCase()}`);
    }

    await page.goBack();

    await expect(page.getByRole('heading', { name: 'Lotus Spa' })).toBeVisible();
  });
}

test('an owner’s whole menu fits the desk’s window', async ({ page, openApp }) => {
  await openApp('/');

  await expect(page.getByRole('navigation').getByRole('button', { name: 'My pay' })).toBeInViewport({ ratio: 1 });
});
