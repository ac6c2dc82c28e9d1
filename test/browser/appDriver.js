import { APP_URL } from '../../dev/environment.js';

/** Signs the loaded app in as the member of `salon` with `alias`. */
export async function signInAs(page, salon, alias) {
  await page.evaluate((token) => globalThis.signInWithToken(token), await salon.createSignInToken(alias));
}

/** Opens `path` in `page`, signed in as the member of `salon` with the alias `as`. */
export async function openSignedIn(page, salon, { path = '/', as = 'owner' } = {}) {
  await page.goto(APP_URL + path);
  await signInAs(page, salon, as);
}

/** Clears the storage as another tab would, which signs the app out and unmounts every screen. */
export async function resetApp(page) {
  await page.evaluate(() => {
    localStorage.clear();
    dispatchEvent(new StorageEvent('storage'));
  });
  await page.getByText('Sign in or sign up').waitFor();
  await page.evaluate(() => {
    globalThis.hideToast();
    document.getElementById('print-frame')?.remove();
  });
}

/** As `openSignedIn`, without the cost of a page load, for a `page` that has loaded the app. */
export async function reopenSignedIn(page, salon, { path, as }) {
  await resetApp(page);
  await page.evaluate((url) => history.replaceState(null, '', url), path);
  await signInAs(page, salon, as);
}

/** Covered screens stay in the DOM, so a plain `getByText` can match more than the user sees. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true }).first();
}

export function waitForLoadingToEnd(page) {
  return page.getByLabel('Loading', { exact: true }).filter({ visible: true }).first().waitFor({ state: 'hidden' });
}

/** Resolves when the server has answered every live query. */
export function waitForQueries(page) {
  return page.waitForFunction(() => !globalThis.hasPendingQueries());
}

/** Resolves when the screen shows `readyText` and nothing on it is still loading. */
export async function waitForScreen(page, readyText) {
  await getVisibleText(page.getByRole('main'), readyText).waitFor();
  await waitForLoadingToEnd(page);
}

/** The body of the document that was last sent to the print dialog. */
export function getPrintedPage(page) {
  return page.frameLocator('#print-frame').locator('body');
}

/** Keeps each request for the command `commandName` from reaching the server, and never answers it. */
export function blockCommand(page, commandName) {
  return page.route('**/runCommand', async (route) => {
    if (route.request().postDataJSON().data.name !== commandName) await route.fallback();
  });
}

export function waitForDialog(page, title) {
  return page.getByRole('dialog', { name: title }).waitFor();
}
