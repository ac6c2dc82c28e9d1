import account from './account.js';
import calendar from './calendar.js';
import campaigns from './campaigns.js';
import cashBook from './cashBook.js';
import catalog from './catalog.js';
import checkout from './checkout.js';
import clinical from './clinical.js';
import customers from './customers.js';
import dataTransfer from './dataTransfer.js';
import home from './home.js';
import inventory from './inventory.js';
import invoices from './invoices.js';
import reports from './reports.js';
import team from './team.js';

/**
 * How to open each screen on the demo salon. The phone tests, the accessibility tests, the screenshots and the
 * benchmark all run this list. A case has:
 * - `route`, and a `variant` when the route has several cases
 * - `as`, the member's alias (default `owner`)
 * - `path`, a string or `async (salon) => string`
 * - `readyText`, a substring or RegExp that shows only once the data has loaded, at every width
 * - `states`, optionally `{ name: (page) => … }`, each opening a sheet or section for a screenshot and an accessibility
 *   audit, without saving anything
 */
export const SCREEN_CASES = [
  account,
  calendar,
  campaigns,
  cashBook,
  catalog,
  checkout,
  clinical,
  customers,
  dataTransfer,
  home,
  inventory,
  invoices,
  reports,
  team,
]
  .flat()
  .map((screenCase) => ({
    as: 'owner',
    name: [screenCase.route, screenCase.variant].filter(Boolean).join('-'),
    ...screenCase,
  }));

export async function getCasePath({ path }, salon) {
  return typeof path === 'function' ? path(salon) : path;
}
