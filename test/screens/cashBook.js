import { findRecord } from './records.js';
import { chainSteps, clickButton, fillField } from './steps.js';

async function findEntryPath(salon, category) {
  const entry = await findRecord(salon, 'cashEntries', ['category', '==', category]);
  return `/cash-book/entries/${entry.id}`;
}

async function findShortClosingPath(salon) {
  const closing = await findRecord(salon, 'dayClosings', ['difference', '<', 0]);
  return `/cash-book/closings/${closing.id}`;
}

export default [
  {
    route: 'CashBook',
    path: '/cash-book',
    readyText: 'Last counted',
    states: {
      week: async (page) => {
        await page.getByRole('radio', { name: 'All' }).click();
        await page.getByRole('radio', { name: '7 days' }).click();
        await page.getByRole('img', { name: 'Chart of money in and out' }).waitFor();
      },
      filter: clickButton('Filter'),
      menu: clickButton('Cash book menu'),
      export: clickButton('Export'),
      skip: clickButton('Skip Rent'),
    },
  },
  {
    route: 'CashEntryForm',
    path: '/cash-book/new',
    readyText: 'Last closed on',
    states: { category: clickButton('Category') },
  },
  { route: 'CashTransfer', path: '/cash-book/transfer', readyText: 'Last closed on' },
  { route: 'CashEntry', path: (salon) => findEntryPath(salon, 'Repairs'), readyText: 'Basin tap' },
  {
    route: 'CashEntry',
    variant: 'sale',
    path: (salon) => findEntryPath(salon, 'Sales'),
    readyText: 'Where this entry came from',
  },
  {
    route: 'CashCorrection',
    path: async (salon) => `${await findEntryPath(salon, 'Repairs')}/correct`,
    readyText: 'What this will do',
  },
  {
    route: 'CloseDay',
    path: '/cash-book/close',
    readyText: 'Expected cash',
    states: {
      counted: fillField('Counted cash', '300'),
      confirm: chainSteps(fillField('Counted cash', '1'), clickButton('Close the day')),
    },
  },
  { route: 'DayClosings', path: '/cash-book/closings', readyText: 'Rosa Marin' },
  { route: 'DayClosing', path: findShortClosingPath, readyText: 'Left in the drawer' },
  {
    route: 'RecurringEntries',
    path: '/cash-book/monthly',
    readyText: 'Elm Street Estates',
    states: {
      edit: clickButton('Elm Street Estates'),
      remove: chainSteps(clickButton('Elm Street Estates'), clickButton('Remove monthly entry')),
    },
  },
  { route: 'OpeningBalances', path: '/cash-book/opening-balances', readyText: 'Last closed on' },
  {
    route: 'CashCategories',
    path: '/cash-book/categories',
    readyText: 'Laundry',
    states: { edit: clickButton('Laundry') },
  },
];
