import { isDue } from '@bluebell/functions/domain/cashBook/recurring';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import Screen from '../../../../components/frame/Screen';
import ListRow from '../../../../components/ListRow';
import RecordList from '../../../../components/RecordList';
import { ACCOUNT_LABELS } from '../../../../constants/moneyLabels';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import useSalon from '../../../../hooks/useSalon';
import { RECURRING_ENTRIES_QUERY } from '../../../../services/queries/cashBook';
import { BLANK_ENTRY } from '../entries/EntryFields';
import { getEntryRowProps } from '../entryDisplay';
import RecurringEntrySheet from './RecurringEntrySheet';

export default function RecurringEntriesScreen() {
  const { business, today } = useSalon();
  const entriesQuery = useLiveQuery(RECURRING_ENTRIES_QUERY);
  const [editedEntry, setEditedEntry] = useState(null);
  const openNewEntry = () => setEditedEntry({ ...BLANK_ENTRY, account: 'bank', dueDay: today });

  function renderEntry(entry) {
    return (
      <ListRow
        {...getEntryRowProps(entry, business)}
        caption={joinCaption(
          `Next: ${formatRelativeDay(entry.dueDay, today)}`,
          ACCOUNT_LABELS[entry.account],
          entry.counterparty,
        )}
        badge={isDue(entry, today) && { label: 'Due', hue: 'orange' }}
        onPress={() => setEditedEntry(entry)}
      />
    );
  }

  const emptyState = {
    icon: 'repeat',
    hue: 'green',
    title: 'No monthly entries yet',
    message: 'Add rent once. The cash book then offers it every month, to record in one tap.',
    action: { label: 'Add a monthly entry', isWrite: true, onPress: openNewEntry },
  };
  return (
    <Screen
      title="Monthly entries"
      subtitle="Offered in the cash book when due"
      isNarrow
      isScrollable={false}
      addAction={{ label: 'New monthly entry', onPress: openNewEntry }}
    >
      <RecordList query={entriesQuery} renderRow={renderEntry} empty={emptyState} />
      {editedEntry && <RecurringEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}
