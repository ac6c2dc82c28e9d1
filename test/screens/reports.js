import { addDays } from '../../functions/domain/time/days.js';
import { getDay } from '../../functions/domain/time/zonedTime.js';

async function getRecentDaysPath(salon, dayCount) {
  const today = getDay(Date.now(), (await salon.getBusiness()).timezone);
  return `/reports?fromDay=${addDays(today, 1 - dayCount)}&toDay=${today}`;
}

export default [
  {
    route: 'Reports',
    path: '/reports',
    readyText: 'By service',
    states: {
      days: (page) => page.getByRole('button', { name: 'By day: all' }).click(),
      profit: (page) => page.getByRole('button', { name: /Profit$/ }).click(),
    },
  },
  { route: 'Reports', variant: 'month', path: (salon) => getRecentDaysPath(salon, 31), readyText: 'By service' },
  { route: 'Reports', variant: 'year', path: (salon) => getRecentDaysPath(salon, 365), readyText: 'By month' },
  { route: 'ReportRecords', path: '/reports/received', readyText: /Invoice \d/ },
  { route: 'ReportRecords', variant: 'visits', path: '/reports/visitCount', readyText: 'Visit on' },
];
