import { WEEKDAYS } from '@bluebell/functions/domain/time/days';
import { useState } from 'react';
import EmptyState from '../../../components/EmptyState';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import useCommand from '../../../hooks/useCommand';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { SCHEDULES_QUERY } from '../../../services/queries/calendar';
import { askConfirmation } from '../../../store/feedback';
import { formatPeriod, formatWeekday } from './scheduleText';
import WorkingDaySheet from './WorkingDaySheet';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

export default function WeeklyHoursCard({ member }) {
  const schedulesQuery = useLiveQuery(SCHEDULES_QUERY);
  const saveHours = useCommand('saveWorkingHours', { successMessage: 'Working hours saved' });
  const [editedWeekdays, setEditedWeekdays] = useState(null);
  const workingHours = schedulesQuery.data?.find(({ id }) => id === member.id)?.workingHours;

  const saveWorkingHours = (newHours) => saveHours.run({ staffId: member.id, workingHours: newHours });

  async function clearHours() {
    const message = `${member.name} can then be booked whenever you are open.`;
    if (await askConfirmation({ title: 'Clear these hours?', message, confirmLabel: 'Clear hours' })) {
      saveWorkingHours(null);
    }
  }

  function renderWeekday(weekday) {
    const hours = workingHours[weekday];
    return (
      <ListRow
        key={weekday}
        title={formatWeekday(weekday)}
        caption={hours?.breaks.length > 0 && `Break ${hours.breaks.map(formatPeriod).join(', ')}`}
        value={hours ? formatPeriod(hours) : 'Day off'}
        valueColor={hours ? 'accent' : 'secondary'}
        onPress={() => setEditedWeekdays([weekday])}
      />
    );
  }

  const content = workingHours ? (
    <ListCard title="Every week" action={{ label: 'Clear', isWrite: true, onPress: clearHours }}>
      {WEEKDAYS.map(renderWeekday)}
    </ListCard>
  ) : (
    <EmptyState
      icon="time"
      title="No hours set"
      message={`${member.name} can be booked whenever you are open.`}
      action={{ label: 'Set working hours', isWrite: true, onPress: () => setEditedWeekdays(MONDAY_TO_FRIDAY) }}
    />
  );
  return (
    <>
      <QueryView query={schedulesQuery}>{() => content}</QueryView>
      {editedWeekdays && (
        <WorkingDaySheet
          memberName={member.name}
          workingHours={workingHours}
          weekdays={editedWeekdays}
          onSave={saveWorkingHours}
          onClose={() => setEditedWeekdays(null)}
        />
      )}
    </>
  );
}
