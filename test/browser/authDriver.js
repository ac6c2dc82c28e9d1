import { listOutboxMessages } from '../../dev/customerClient.js';
import { APP_URL } from '../../dev/environment.js';

/** Waits for the code field, then fills it with the newest code that the outbox received for `email`. */
export async function fillEmailedCode(page, email) {
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  const [code] = /\b\d{6}\b/.exec((await listOutboxMessages(email)).at(-1).text);
  await codeField.fill(code);
}

export async function submitEmail(page, email) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
}

export async function signInByEmail(page, email) {
  await page.goto(APP_URL);
  await submitEmail(page, email);
  await fillEmailedCode(page, email);
}

export async function chooseOption(page, fieldLabel, searchText) {
  await page.getByRole('button', { name: `${fieldLabel}:` }).click();
  await page.getByLabel('Search', { exact: true }).fill(searchText);
  await page.getByRole('radio', { name: searchText }).first().click();
}
