import { addService } from '../support/catalogBuilders.js';
import { getVisibleText } from './appDriver.js';
import { expect, test } from './fixtures.js';

test.beforeEach(({ page }) => page.context().grantPermissions(['clipboard-read', 'clipboard-write']));

/** Opens the form of a new service that costs `price`, with the caret before the price's first digit. */
async function openPriceField({ page, openApp, salon }, price) {
  const { id } = await addService(salon, { price });
  await openApp(`/services/edit?id=${id}`);
  await page.getByLabel('Price', { exact: true }).click();
  await page.waitForFunction(() => {
    const { selectionStart, selectionEnd } = globalThis.document.activeElement;
    return selectionEnd > selectionStart;
  });
  await page.keyboard.press('Home');
}

async function moveCaretRight(page, characterCount) {
  for (let index = 0; index < characterCount; index += 1) await page.keyboard.press('ArrowRight');
}

async function pasteOverField(page, text) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.press('ControlOrMeta+V');
}

async function savePrice(page, salon) {
  await page.getByRole('button', { name: 'Save service' }).click();
  await getVisibleText(page, 'Service saved').waitFor();
  const [service] = await salon.listRecords('services');
  return service.price;
}

test('digits typed inside a grouped đồng amount stay at the caret', async ({ page, openApp, salon }) => {
  await openPriceField({ page, openApp, salon }, 1_500_000);

  await moveCaretRight(page, 3);
  await page.keyboard.type('27');

  expect(await savePrice(page, salon)).toBe(152_700_000);
});

test.describe('in dollars', () => {
  test.use({ businessFields: { currency: 'USD', country: 'US' } });

  test('a digit in the middle of an amount is replaced at the caret', async ({ page, openApp, salon }) => {
    await openPriceField({ page, openApp, salon }, 12_050);

    await moveCaretRight(page, 2);
    await page.keyboard.press('Backspace');
    await page.keyboard.type('34');

    expect(await savePrice(page, salon)).toBe(134_050);
  });

  test('a pasted amount may have a symbol and separators', async ({ page, openApp, salon }) => {
    await openPriceField({ page, openApp, salon }, 12_050);

    await pasteOverField(page, '$1,234.50');

    expect(await savePrice(page, salon)).toBe(123_450);
  });

  test('a pasted negative amount is refused, and stays in the field', async ({ page, openApp, salon }) => {
    await openPriceField({ page, openApp, salon }, 12_050);
    const priceField = page.getByLabel('Price', { exact: true });

    await pasteOverField(page, '−$8.00');
    await page.getByRole('button', { name: 'Save service' }).click();

    await expect(priceField).toHaveAttribute('aria-invalid', 'true');
    await expect(priceField).toHaveValue('−8.00');
  });
});
