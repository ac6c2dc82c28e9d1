import { listRepeatStarts } from '@bluebell/functions/domain/appointments/series';
import { needsRoom } from '@bluebell/functions/domain/availability/assignRooms';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { useFormikContext } from 'formik';
import { View } from 'react-native';
import { omit } from 'remeda';
import Button from '../../../../components/Button';
import Labeled from '../../../../components/form/Labeled';
import ListRow from '../../../../components/ListRow';
import QueryView from '../../../../components/QueryView';
import Skeleton from '../../../../components/Skeleton';
import useCalendar from '../../../../hooks/useCalendar';
import useSalon from '../../../../hooks/useSalon';

/** Lists the visits after the first with their clashes. Any of them can be skipped. */
export default function SeriesPreview({ availability }) {
  const { timezone } = useSalon().business;
  const { values, setFieldValue } = useFormikContext();
  const { start, staffId, repeat } = values;
  const visits = listRepeatStarts(start, omit(repeat, ['skippedDays']), timezone).map((visitStart) => ({
    start: visitStart,
    day: getDay(visitStart, timezone),
  }));
  const { calendar, appointmentsQuery } = useCalendar(
    visits.map((visit) => visit.day),
    needsRoom(availability.services) ? null : staffId,
  );

  function getVisitDisplay(visit) {
    if (repeat.skippedDays.includes(visit.day)) return { icon: 'remove', hue: 'grey', caption: 'Skipped' };
    const [conflictText] = availability.listConflictTexts(calendar, visit.start);
    if (conflictText) return { icon: 'warning', hue: 'yellow', caption: conflictText };
    return { icon: 'checkmark', hue: 'green', caption: 'Free' };
  }

  function renderVisit(visit) {
    const isSkipped = repeat.skippedDays.includes(visit.day);
    const toggledDays = isSkipped
      ? repeat.skippedDays.filter((day) => day !== visit.day)
      : [...repeat.skippedDays, visit.day];
    const dayText = formatDay(visit.day, 'EEE d MMM yyyy');
    const label = isSkipped ? 'Keep' : 'Skip';
    return (
      <ListRow
        key={visit.day}
        title={dayText}
        {...getVisitDisplay(visit)}
        trailing={
          <Button
            variant="link"
            label={label}
            aria-label={`${label} ${dayText}`}
            onPress={() => setFieldValue('repeat.skippedDays', toggledDays)}
          />
        }
      />
    );
  }

  return (
    <Labeled label="After the first visit">
      <QueryView query={appointmentsQuery} skeleton={<Skeleton blockHeights={[48, 48]} rowCount={0} />}>
        {() => <View>{visits.map(renderVisit)}</View>}
      </QueryView>
    </Labeled>
  );
}
