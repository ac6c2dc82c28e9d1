import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import ListRow from '../../../components/ListRow';
import PagedListCard from '../../../components/PagedListCard';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildUpcomingTimeOffQuery } from '../../../services/queries/calendar';
import { formatPeriod } from './scheduleText';
import TimeOffSheet from './TimeOffSheet';

export default function TimeOffCard({ member }) {
  const { today } = useSalon();
  const timeOffQuery = usePagedQuery(buildUpcomingTimeOffQuery({ staffId: member.id, today }));
  const [editedTimeOff, setEditedTimeOff] = useState(null);

  const addAction = {
    label: 'Add time off',
    isWrite: true,
    onPress: () => setEditedTimeOff({ staffId: member.id, fromDay: today, toDay: today, hours: null, note: '' }),
  };

  function renderTimeOff(timeOff) {
    return (
      <ListRow
        icon="sunny"
        hue="orange"
        title={formatDayRange(timeOff)}
        caption={joinCaption(timeOff.hours ? formatPeriod(timeOff.hours) : 'All day', timeOff.note)}
        onPress={() => setEditedTimeOff(timeOff)}
      />
    );
  }

  const emptyState = {
    icon: 'sunny',
    hue: 'orange',
    title: 'No time off planned',
    message: 'Holidays, training and errands are shaded on the calendar.',
    action: addAction,
  };
  return (
    <>
      <PagedListCard
        title="Time off"
        action={addAction}
        query={timeOffQuery}
        renderRow={renderTimeOff}
        empty={emptyState}
      />
      {editedTimeOff && (
        <TimeOffSheet timeOff={editedTimeOff} memberName={member.name} onClose={() => setEditedTimeOff(null)} />
      )}
    </>
  );
}
