import { movePeriodEnd } from '../../dev/movePeriodEnd.js';
import { DAY_MS, SECOND_MS } from '../../functions/domain/time/durations.js';
import { getVisibleText } from './appDriver.js';
import { expect, isolatedTest, test } from './fixtures.js';

const READ_ONLY_TEXT = 'Bluebell is read-only. Subscribe to make changes.';

test('after the trial, the till opens onto the read-only notice', async ({ page, openApp, salon }) => {
  await movePeriodEnd(salon.ref, Date.now() - DAY_MS);
  await openApp('/', { as: 'manager' });

  await page.getByRole('tab', { name: 'Checkout' }).click();

  await expect(getVisibleText(page, 'Checkout is paused')).toBeVisible();
  await expect(getVisibleText(page, 'Bluebell is read-only. Ask the owner to subscribe.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add item' })).toBeHidden();
});

isolatedTest('a device clock past the end of the trial does not end it', async ({ page, openApp }) => {
  await page.clock.setSystemTime(Date.now() + 40 * DAY_MS);

  await openApp('/');

  await expect(getVisibleText(page, '15 days left')).toBeVisible();
});

test('an open app turns read-only at the moment of expiry', async ({ page, openApp, salon }) => {
  await openApp('/');
  await expect(getVisibleText(page, '15 days left')).toBeVisible();

  await movePeriodEnd(salon.ref, Date.now() + 5 * SECOND_MS);

  await expect(getVisibleText(page, 'Your free trial ends today at')).toBeVisible();
  await expect(getVisibleText(page, READ_ONLY_TEXT)).toBeVisible();
});

test('near the end of the trial, staff are told to ask the owner', async ({ page, openApp, salon }) => {
  await movePeriodEnd(salon.ref, Date.now() + 2.5 * DAY_MS);

  await openApp('/', { as: 'practitioner' });

  await expect(getVisibleText(page, 'Your free trial ends in 3 days. Ask the owner to subscribe.')).toBeVisible();
});

test('near the end of a subscription, the owner is told how to renew', async ({ page, openApp, salon }) => {
  await salon.ref.update({ subscriptionStatus: 'active', subscriptionEndsAt: Date.now() + 2.5 * DAY_MS });
  await openApp('/');

  await page.getByRole('button', { name: 'Renew' }).click();

  await expect(getVisibleText(page, 'open Subscriptions in your app store')).toBeVisible();
});

test.describe('on the Subscription screen after the trial', () => {
  test.beforeEach(async ({ openApp, salon }) => {
    await movePeriodEnd(salon.ref, Date.now() - DAY_MS);
    await openApp('/settings/subscription');
  });

  async function purchaseWithOutcome(page, outcomeLabel) {
    await page.getByRole('radio', { name: outcomeLabel }).click();
    await page.getByRole('button', { name: 'Subscribe' }).click();
  }

  test('a successful purchase lifts read-only until the subscription lapses', async ({ page }) => {
    await purchaseWithOutcome(page, 'Succeeds');
    await expect(getVisibleText(page, 'Subscription started')).toBeVisible();
    await expect(getVisibleText(page, READ_ONLY_TEXT)).toBeHidden();

    await page.getByRole('button', { name: 'Expire now' }).click();

    await expect(getVisibleText(page, 'Subscription lapsed')).toBeVisible();
    await expect(getVisibleText(page, READ_ONLY_TEXT)).toBeVisible();
  });

  test('a pending purchase becomes active when the store approves it', async ({ page }) => {
    await purchaseWithOutcome(page, 'Stays pending');
    await expect(getVisibleText(page, 'Your payment is pending')).toBeVisible();

    await page.getByRole('button', { name: 'Approve payment' }).click();

    await expect(getVisibleText(page, 'Paid until')).toBeVisible();
  });

  for (const [outcomeLabel, expectedText] of [
    ['Is cancelled', 'Nothing was charged'],
    ['Fails', 'The payment did not go through'],
  ]) {
    test(`a purchase that ${outcomeLabel.toLowerCase()} says so and stays read-only`, async ({ page }) => {
      await purchaseWithOutcome(page, outcomeLabel);

      await expect(getVisibleText(page, expectedText)).toBeVisible();
      await expect(getVisibleText(page, READ_ONLY_TEXT)).toBeVisible();
    });
  }

  test('an unavailable store shows how to subscribe, with the business id', async ({ page, salon }) => {
    await page.getByRole('radio', { name: 'Is unavailable' }).click();

    await expect(page.getByRole('heading', { name: 'How to subscribe' })).toBeVisible();
    await expect(getVisibleText(page, salon.id)).toBeVisible();
  });
});
