import { expect, test } from './fixtures.js';

// More than the number of controls in any of the modals below.
const KEY_PRESS_COUNT = 8;

async function expectFocusTrappedIn(modal) {
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let index = 0; index < KEY_PRESS_COUNT; index += 1) {
      await expect(modal.locator(':focus:not([aria-hidden])')).toHaveCount(1);
      await modal.page().keyboard.press(key);
    }
  }
}

test('a dialog holds the focus, and returns it to its opener', async ({ page, openApp, salon }) => {
  const { id } = await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await openApp(`/customers/edit?id=${id}`);
  const opener = page.getByRole('button', { name: 'Delete customer' });

  await opener.press('Enter');
  await expectFocusTrappedIn(page.getByRole('dialog', { name: 'Delete Ana Ruiz?' }));
  await page.keyboard.press('Escape');

  await expect(opener).toBeFocused();
});

test.describe('a sheet opened by keyboard', () => {
  const getOpener = (page) => page.getByRole('button', { name: 'Delete my account' });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp('/settings');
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

test('nested sheets each hold the focus, and return it to their openers', async ({ page, openApp }) => {
  await openApp('/checkout');
  const outerOpener = page.getByRole('button', { name: 'Choose a customer' });
  const innerOpener = page.getByRole('button', { name: 'New customer' });

  await outerOpener.press('Enter');
  await expectFocusTrappedIn(page.getByRole('dialog', { name: 'Choose a customer' }));
  await innerOpener.press('Enter');
  await expectFocusTrappedIn(page.getByRole('dialog', { name: 'New customer' }));

  await page.keyboard.press('Escape');
  await expect(innerOpener).toBeFocused();
  await page.getByRole('dialog', { name: 'Choose a customer' }).waitFor();
  await page.keyboard.press('Escape');
  await expect(outerOpener).toBeFocused();
});

test('a sheet opened from a sheet starts in its first field', async ({ page, openApp }) => {
  await openApp('/checkout');

  await page.getByRole('button', { name: 'Choose a customer' }).click();
  await page.getByRole('button', { name: 'New customer' }).click();

  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeFocused();
});

test('an open dialog closes when its member loses access', async ({ page, openApp, salon }) => {
  const { id } = await salon.runCommand('saveCustomer', { name: 'Ana Ruiz' });
  await openApp(`/customers/edit?id=${id}`, { as: 'manager' });
  await page.getByRole('button', { name: 'Delete customer' }).click();
  await page.getByRole('dialog', { name: 'Delete Ana Ruiz?' }).waitFor();

  await salon.ref.collection('staff').doc(salon.staff.manager.id).update({ active: false });

  await expect(page.getByRole('dialog')).toBeHidden();
});
