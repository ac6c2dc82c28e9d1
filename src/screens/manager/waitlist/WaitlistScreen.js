import { joinCaption } from '@bluebell/functions/domain/text';
import { addDays } from '@bluebell/functions/domain/time/days';
import { DAYS_PER_WEEK } from '@bluebell/functions/domain/time/durations';
import { formatDay, formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import RecordList from '../../../components/RecordList';
import SectionTitle from '../../../components/SectionTitle';
import { useServices, useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import useWaitlistMatches from '../../../hooks/useWaitlistMatches';
import { buildOpenWaitlistQuery } from '../../../services/queries/calendar';
import { formatServiceNames } from '../../common/calendar/appointmentText';
import { parseDayParam } from '../../common/calendar/routeParams';
import { DAY_PART_LABELS } from './dayPartLabels';
import WaitlistEntrySheet from './WaitlistEntrySheet';
import WaitlistMatches from './WaitlistMatches';

export default function WaitlistScreen({ day: dayParam }) {
  const { today } = useSalon();
  const { getName } = useCustomerDirectory();
  const staff = useStaff();
  const services = useServices();
  const day = parseDayParam(dayParam) > today ? dayParam : today;
  const entriesQuery = usePagedQuery(buildOpenWaitlistQuery(today));
  const matches = useWaitlistMatches(day);
  const [editedEntry, setEditedEntry] = useState(null);

  const addEntry = () => setEditedEntry({ fromDay: day, toDay: addDays(day, DAYS_PER_WEEK) });

  function renderEntry(entry) {
    return (
      <ListRow
        avatarName={getName(entry.customerId)}
        title={getName(entry.customerId)}
        caption={joinCaption(
          formatServiceNames(entry.serviceIds.map((serviceId) => services.byId[serviceId])),
          staff.byId[entry.staffId]?.name,
          formatDayRange(entry),
          DAY_PART_LABELS[entry.dayPart],
          entry.note,
        )}
        onPress={() => setEditedEntry(entry)}
      />
    );
  }

  const emptyState = {
    icon: 'hourglass',
    title: 'Nobody is waiting',
    message: 'Add a customer you could not fit in. When a slot opens up, you see here who could take it.',
    action: { label: 'Add a customer', isWrite: true, onPress: addEntry },
  };
  const header = matches.length > 0 && (
    <>
      <WaitlistMatches title={`Could come on ${formatDay(day, 'EEEE d MMMM')}`} matches={matches} />
      <SectionTitle title="Everyone waiting" />
    </>
  );
  return (
    <Screen
      isNarrow
      isScrollable={false}
      title="Waiting list"
      subtitle="Customers to call when a slot opens up"
      addAction={{ label: 'Add to waiting list', onPress: addEntry }}
    >
      <QueryView query={services}>
        {() => <RecordList query={entriesQuery} header={header} renderRow={renderEntry} empty={emptyState} />}
      </QueryView>
      {editedEntry && <WaitlistEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}
