import account from './account';
import calendar from './calendar';
import campaigns from './campaigns';
import cashBook from './cashBook';
import checkout from './checkout';
import clinical from './clinical';
import customers from './customers';
import dataTransfer from './dataTransfer';
import general from './general';
import inventory from './inventory';
import invoices from './invoices';
import team from './team';

/** The user-facing text for each refusal reason: a string, or `(details, business) => string`. */
export default {
  ...account,
  ...calendar,
  ...campaigns,
  ...cashBook,
  ...checkout,
  ...clinical,
  ...customers,
  ...dataTransfer,
  ...general,
  ...inventory,
  ...invoices,
  ...team,
};
