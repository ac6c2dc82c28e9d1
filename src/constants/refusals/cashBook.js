import { formatDay } from '@bluebell/functions/domain/time/timeText';

export default {
  day_in_future: 'Choose today or an earlier day.',
  day_closed: ({ closedDay }) => `The books are closed through ${formatDay(closedDay)}. Choose a later day.`,
  entry_not_correctable: 'This entry cannot be corrected here. Change the record that made it.',
  entry_already_corrected: 'Someone has already corrected this entry.',
  category_name_taken: 'Another category has this name.',
  too_many_categories: ({ limit }) => `You can have ${limit} categories. Rename one that you no longer use.`,
  too_many_recurring_entries: ({ limit }) => `You can have ${limit} monthly entries. Delete one first.`,
  occurrence_already_handled: 'Someone has already recorded or skipped this month’s entry.',
  expected_cash_changed: 'Cash moved while you were counting. Check the expected amount and your count again.',
};
