import { resetApp, waitForDialog, waitForScreen } from '../browser/appDriver.js';
import { signInByEmail, submitEmail } from '../browser/authDriver.js';
import { createEmailAddress } from '../support/authClient.js';
import { addStaff } from '../support/staffBuilders.js';
import { LONG_NAME } from './extremeValues.js';

async function openInvitation(page, salon) {
  const email = createEmailAddress();
  await salon.runCommand('saveBusiness', { name: LONG_NAME });
  await addStaff(salon, { email });
  await resetApp(page);
  await signInByEmail(page, email);
  await waitForScreen(page, 'You are invited');
}

export default [
  { name: 'SignIn', open: resetApp },
  {
    name: 'SignInCode',
    needsOwnPage: true,
    async open(page) {
      await submitEmail(page, createEmailAddress());
      await waitForScreen(page, 'Check your e-mail');
    },
  },
  {
    name: 'CreateBusiness',
    async open(page) {
      await resetApp(page);
      await signInByEmail(page, createEmailAddress());
      await waitForScreen(page, 'Business name');
    },
  },
  { name: 'ChooseBusiness', open: openInvitation },
  {
    name: 'ChooseBusiness-decline',
    needsOwnPage: true,
    async open(page, salon) {
      await openInvitation(page, salon);
      await page.getByRole('button', { name: 'Decline' }).click();
      await waitForDialog(page, 'Decline to join');
    },
  },
];
