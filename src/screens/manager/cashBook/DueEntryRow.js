import { joinCaption } from '@bluebell/functions/domain/text';
import { getMonth } from '@bluebell/functions/domain/time/days';
import { formatMonth, formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useCommand from '../../../hooks/useCommand';
import useSalon from '../../../hooks/useSalon';
import { askConfirmation } from '../../../store/feedback';
import { getEntryRowProps } from './entryDisplay';

export default function DueEntryRow({ recurringEntry }) {
  const { business, today } = useSalon();
  const { id, dueDay, category, account } = recurringEntry;
  const postEntry = useCommand('postRecurringEntry', { successMessage: `${category} recorded` });
  const skipEntry = useCommand('skipRecurringEntry', { successMessage: `${category} skipped` });
  const { icon, hue, value } = getEntryRowProps(recurringEntry, business);

  async function confirmSkip() {
    const isConfirmed = await askConfirmation({
      title: `Skip ${category} for ${formatMonth(getMonth(dueDay))}?`,
      message: 'Nothing is recorded. It will be offered again the month after.',
      confirmLabel: 'Skip this month',
    });
    if (isConfirmed) await skipEntry.run({ id, dueDay });
  }

  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={category}
      caption={joinCaption(value, ACCOUNT_LABELS[account], formatRelativeDay(dueDay, today))}
      trailing={
        <>
          <Button
            label="Skip"
            aria-label={`Skip ${category}`}
            variant="link"
            isWrite
            isBusy={skipEntry.isBusy}
            onPress={confirmSkip}
          />
          <Button
            label="Record"
            aria-label={`Record ${category}`}
            variant="secondary"
            isCompact
            isWrite
            isBusy={postEntry.isBusy}
            onPress={() => postEntry.run({ id, dueDay })}
          />
        </>
      }
    />
  );
}
