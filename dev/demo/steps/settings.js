import { fromKeys } from 'remeda';
import { addDays, WEEKDAYS } from '../../../functions/domain/time/days.js';

export async function setUp(salon) {
  await salon.runCommand('saveBusiness', {
    phone: '(973) 555-0142',
    receiptFooter: 'Thank you for coming. Please give us a day’s notice to move a visit.',
    acceptsTips: true,
    isSetupHidden: true,
  });
}

export async function runToday(salon) {
  await salon.runCommand('saveBusiness', {
    openingHours: fromKeys(WEEKDAYS, () => ({ startMinute: 9 * 60, endMinute: 19 * 60 })),
  });
  await salon.runCommand('saveBusiness', { closedDays: [addDays(salon.today, 38), addDays(salon.today, 39)] });
}
