import { APP_URL } from '../../dev/environment.js';

/** Opens `path` in `page`, signed in as the member of `salon` with the alias `as`. */
export async function openSignedIn(page, salon, { path = '/', as = 'owner' } = {}) {
  await page.goto(APP_URL + path);
  await page.evaluate((token) => globalThis.signInWithToken(token), await salon.createSignInToken(as));
}

/** Covered screens stay in the DOM, so a plain `getByText` can match more than the user sees. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true }).first();
}

/** Resolves when the screen shows `readyText` and nothing on it is still loading. */
export async function waitForScreen(page, readyText) {
  await getVisibleText(page.getByRole('main'), readyText).waitFor();
  await page.getByLabel('Loading', { exact: true }).filter({ visible: true }).first().waitFor({ state: 'hidden' });
}

/** The body of the document that was last sent to the print dialog. */
export function getPrintedPage(page) {
  return page.frameLocator('#print-frame').locator('body');
}
