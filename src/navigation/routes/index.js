import { indexBy } from 'remeda';
import account from './account';
import calendar from './calendar';
import campaigns from './campaigns';
import cashBook from './cashBook';
import catalog from './catalog';
import checkout from './checkout';
import clinical from './clinical';
import customers from './customers';
import dataTransfer from './dataTransfer';
import home from './home';
import inventory from './inventory';
import invoices from './invoices';
import reports from './reports';
import team from './team';

/** Every route, as `{ name, path, title, permission }`. screens/deferredScreens.js maps its name to a screen. */
export const ROUTES = [
  home,
  calendar,
  checkout,
  customers,
  invoices,
  team,
  clinical,
  cashBook,
  inventory,
  catalog,
  reports,
  campaigns,
  account,
  dataTransfer,
].flat();

export const ROUTES_BY_NAME = indexBy(ROUTES, (route) => route.name);
