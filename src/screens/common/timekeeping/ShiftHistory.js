import { joinCaption } from '@bluebell/functions/domain/text';
import { MINUTE_MS } from '@bluebell/functions/domain/time/durations';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { sortBy } from 'remeda';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { formatClockTime, formatShiftDay, formatShiftTimes } from './shiftText';

function getRevisionVerb(shift, revision) {
  if (shift.isRemoved && revision === shift.revisions.at(-1)) return 'Removed';
  return revision.before ? 'Corrected' : 'Added';
}

export default function ShiftHistory({ shift }) {
  const { timezone } = useSalon().business;
  const staff = useStaff();

  function describeClockEvent({ direction, at, receivedAt }) {
    const isDelayed = Math.abs(receivedAt - at) >= MINUTE_MS;
    return {
      recordedAt: receivedAt,
      icon: direction === 'in' ? 'log-in' : 'log-out',
      hue: 'orange',
      title: `Clocked ${direction} at ${formatClockTime(at, getDay(shift.clockIn, timezone), timezone)}`,
      caption: isDelayed && `Reached Bluebell on ${formatDateTime(receivedAt, timezone)}`,
    };
  }

  function describeRevision(revision) {
    const { before, reason, byStaffId, at } = revision;
    const previousTimes = before && `Was ${formatShiftDay(before, timezone)}, ${formatShiftTimes(before, timezone)}`;
    return {
      recordedAt: at,
      icon: 'create',
      hue: 'purple',
      title: `${getRevisionVerb(shift, revision)} by ${staff.byId[byStaffId]?.name}`,
      caption: `${joinCaption(previousTimes, reason)}\n${formatDateTime(at, timezone)}`,
    };
  }

  const rows = [...shift.clockEvents.map(describeClockEvent), ...shift.revisions.map(describeRevision)];
  return (
    <ListCard title="History">
      {sortBy(rows, (row) => row.recordedAt).map(({ recordedAt, ...rowProps }, index) => (
        <ListRow key={index} {...rowProps} />
      ))}
    </ListCard>
  );
}
