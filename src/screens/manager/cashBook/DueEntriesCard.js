import { isDue } from '@bluebell/functions/domain/cashBook/recurring';
import ListCard from '../../../components/ListCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { RECURRING_ENTRIES_QUERY } from '../../../services/queries/cashBook';
import DueEntryRow from './DueEntryRow';

export default function DueEntriesCard() {
  const { today } = useSalon();
  const { openScreen } = useAppNavigation();
  const { data: recurringEntries = [] } = useLiveQuery(RECURRING_ENTRIES_QUERY);
  const dueEntries = recurringEntries.filter((recurringEntry) => isDue(recurringEntry, today));
  if (dueEntries.length === 0) return null;

  return (
    <ListCard title="Due now" action={{ label: 'Monthly entries', onPress: () => openScreen('RecurringEntries') }}>
      {dueEntries.map((recurringEntry) => (
        <DueEntryRow key={recurringEntry.id} recurringEntry={recurringEntry} />
      ))}
    </ListCard>
  );
}
