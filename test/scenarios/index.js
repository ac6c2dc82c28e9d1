import access from './access.js';
import campaigns from './campaigns.js';
import checkout from './checkout.js';
import customers from './customers.js';
import dataImport from './dataImport.js';
import payroll from './payroll.js';
import scheduling from './scheduling.js';
import signIn from './signIn.js';
import visitNotes from './visitNotes.js';

/**
 * The screens and dialogs that the demo salon cannot show, because they precede a business or need a write. The
 * accessibility tests and the screenshots run this list. A scenario has:
 * - `name`
 * - `open(page, salon)`, which gets a page that has loaded the app, and a new test salon that it may change
 * - `needsOwnPage`, when it leaves the page unfit for reuse, for example with a request in flight
 */
export const SCENARIOS = [
  signIn,
  access,
  scheduling,
  checkout,
  customers,
  visitNotes,
  payroll,
  campaigns,
  dataImport,
].flat();
