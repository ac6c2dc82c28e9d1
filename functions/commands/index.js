import * as appointments from './appointments/index.js';
import * as audit from './audit/index.js';
import * as business from './business/index.js';
import * as campaigns from './campaigns/index.js';
import * as cards from './cards/index.js';
import * as cashBook from './cashBook/index.js';
import * as checkout from './checkout/index.js';
import * as clinical from './clinical/index.js';
import * as customers from './customers/index.js';
import * as dataTransfer from './dataTransfer/index.js';
import * as debts from './debts/index.js';
import * as inventory from './inventory/index.js';
import * as invoices from './invoices/index.js';
import * as offers from './offers/index.js';
import * as payroll from './payroll/index.js';
import * as schedules from './schedules/index.js';
import * as services from './services/index.js';
import * as staff from './staff/index.js';
import * as system from './system/index.js';
import * as timekeeping from './timekeeping/index.js';

/** Every command that `runCommand` accepts, by name. */
export const COMMANDS = {
  ...appointments,
  ...audit,
  ...business,
  ...campaigns,
  ...cards,
  ...cashBook,
  ...checkout,
  ...clinical,
  ...customers,
  ...dataTransfer,
  ...debts,
  ...inventory,
  ...invoices,
  ...offers,
  ...payroll,
  ...schedules,
  ...services,
  ...staff,
  ...system,
  ...timekeeping,
};
