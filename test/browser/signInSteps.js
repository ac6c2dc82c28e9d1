import { APP_URL } from '../../dev/environment.js';
import { createEmailAddress } from '../support/authClient.js';
import { addStaff } from '../support/staffBuilders.js';
import { createTestSalon } from '../support/testSalon.js';
import { waitForScreen } from './appDriver.js';
import { signInByEmail, submitEmail } from './authDriver.js';

/** How to open each screen that precedes a business. They have no route, so they are not among SCREEN_CASES. */
export const OPEN_SIGN_IN_STEP_BY_NAME = {
  async SignIn(page) {
    await page.goto(APP_URL);
    await waitForScreen(page, 'Sign in or sign up');
  },

  async SignInCode(page) {
    await page.goto(APP_URL);
    await submitEmail(page, createEmailAddress());
    await waitForScreen(page, 'Check your e-mail');
  },

  async CreateBusiness(page) {
    await signInByEmail(page, createEmailAddress());
    await waitForScreen(page, 'Business name');
  },

  async ChooseBusiness(page) {
    const email = createEmailAddress();
    await addStaff(await createTestSalon({ now: Date.now() }), { email });
    await signInByEmail(page, email);
    await waitForScreen(page, 'You are invited');
  },
};
