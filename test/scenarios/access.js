import { movePeriodEnd } from '../../dev/movePeriodEnd.js';
import { DAY_MS } from '../../functions/domain/time/durations.js';
import { reopenSignedIn, waitForQueries, waitForScreen } from '../browser/appDriver.js';

export default [
  {
    name: 'Home-trialEnded',
    async open(page, salon) {
      await movePeriodEnd(salon.ref, Date.now() - DAY_MS);
      await reopenSignedIn(page, salon, { path: '/', as: 'owner' });
      await waitForScreen(page, 'Bluebell is read-only');
    },
  },
  {
    name: 'Checkout-trialEnded',
    async open(page, salon) {
      await movePeriodEnd(salon.ref, Date.now() - DAY_MS);
      await reopenSignedIn(page, salon, { path: '/checkout', as: 'manager' });
      await waitForScreen(page, 'Checkout is paused');
    },
  },
  {
    name: 'Payroll-denied',
    async open(page, salon) {
      await reopenSignedIn(page, salon, { path: '/payroll', as: 'practitioner' });
      await waitForScreen(page, 'Not open to your role');
    },
  },
  {
    name: 'Calendar-offline',
    needsOwnPage: true,
    async open(page, salon) {
      await reopenSignedIn(page, salon, { path: '/calendar', as: 'manager' });
      await waitForScreen(page, '0 appointments');
      await waitForQueries(page);
      await page.context().setOffline(true);
      await waitForScreen(page, /offline/i);
    },
  },
];
