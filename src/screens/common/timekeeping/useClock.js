import { formatTime } from '@bluebell/functions/domain/time/timeText';
import { useDispatch, useSelector } from 'react-redux';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useIsOffline from '../../../hooks/useIsOffline';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildOwnOpenShiftQuery } from '../../../services/queries/team';
import { enqueueClockEvent, selectClockEvents, selectIsClockQueueRestored } from '../../../store/clockQueueSlice';
import { showToast } from '../../../store/feedback';

// Without it, the second half of a double tap would undo the first.
const COOLDOWN_MS = 800;

/** The device's own events are newer than the server's record, so the last of them takes precedence. */
function getClockedInAt(events, openShift) {
  const lastEvent = events.findLast((event) => event.status !== 'refused');
  if (!lastEvent) return openShift?.clockIn ?? null;
  return lastEvent.direction === 'in' ? lastEvent.at : null;
}

/** The signed-in member's clock. `clockedInAt` is null while they are clocked out. */
export default function useClock() {
  const dispatch = useDispatch();
  const { business, member } = useSalon();
  const isOffline = useIsOffline();
  const isQueueRestored = useSelector(selectIsClockQueueRestored);
  const openShiftQuery = useLiveQuery(buildOwnOpenShiftQuery(member.id));
  const clockedInAt = getClockedInAt(useSelector(selectClockEvents), openShiftQuery.data?.[0]);

  const toggle = useAsyncAction(async () => {
    const { direction, at } = await dispatch(enqueueClockEvent(clockedInAt ? 'out' : 'in'));
    showToast(`Clocked ${direction} at ${formatTime(at, business.timezone)}`);
    await new Promise((resolve) => setTimeout(resolve, COOLDOWN_MS));
  });

  const isLoading = !isQueueRestored || (openShiftQuery.isLoading && !isOffline);
  return { clockedInAt, isLoading, isBusy: toggle.isBusy, toggleClock: toggle.run };
}
