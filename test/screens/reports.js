import { addDays } from '../../functions/domain/time/days.js';
import { getDay } from '../../functions/domain/time/zonedTime.js';
import { chainSteps, clickButton, clickRadio } from './steps.js';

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
      days: clickButton('By day: all'),
      profit: clickButton(/Profit$/),
      export: clickButton('Export'),
      otherDates: clickButton('Other dates'),
      dayRange: chainSteps(clickButton('Other dates'), clickRadio('Choose dates')),
    },
  },
  {
    route: 'Reports',
    variant: 'month',
    path: (salon) => getRecentDaysPath(salon, 31),
    readyText: 'By service',
    states: { services: clickButton('By service: all') },
  },
  { route: 'Reports', variant: 'year', path: (salon) => getRecentDaysPath(salon, 365), readyText: 'By month' },
  { route: 'ReportRecords', path: '/reports/received', readyText: /Invoice \d/ },
  { route: 'ReportRecords', variant: 'visits', path: '/reports/visitCount', readyText: 'Visit on' },
];
