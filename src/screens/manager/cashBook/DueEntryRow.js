import { joinCaption } from '@bluebell/functions/domain/text';
import { getMonth } from '@bluebell/functions/domain/time/days';
import { formatMonth, formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { SPACE } from '../../../constants/layout';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useCommand from '../../../hooks/useCommand';
import useSalon from '../../../hooks/useSalon';
import { askConfirmation } from '../../../store/feedback';
import { getEntryRowProps } from './entryDisplay';

export default function DueEntryRow({ recurringEntry }) {
  const { business, today } = useSalon();
  const { id, dueDay, category, account } = recurringEntry;
  const postEntry = useCommand('postRecurringEntry', {
    successMessage: dueDay < today ? `${category} recorded with today’s date` : `${category} recorded`,
  });
  const skipEntry = useCommand('skipRecurringEntry', { successMessage: `${category} skipped` });

  async function confirmSkip() {
    const isConfirmed = await askConfirmation({
      title: `Skip ${category} for ${formatMonth(getMonth(dueDay))}?`,
      message: 'Nothing is recorded. It will be offered again the month after.',
      confirmLabel: 'Skip this month',
    });
    if (isConfirmed) await skipEntry.run({ id, dueDay });
  }

  return (
    <Row wrap gap={0} justify="flex-end">
      <View style={styles.entry}>
        <ListRow
          {...getEntryRowProps(recurringEntry, business)}
          caption={joinCaption(formatRelativeDay(dueDay, today), ACCOUNT_LABELS[account])}
        />
      </View>
      <Row style={styles.actions}>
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
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  // On a phone the buttons wrap below the entry, so that they never squeeze its amount.
  entry: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  actions: { paddingLeft: SPACE.md, paddingVertical: SPACE.sm },
});
