import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../components/Notice';
import useIsOffline from '../../../hooks/useIsOffline';
import useSalon from '../../../hooks/useSalon';
import { dismissClockEvent, selectClockEvents } from '../../../store/clockQueueSlice';
import { getRefusalMessage } from '../../../utils/refusalMessage';
import { formatClockTime } from './shiftText';

/** The events that are waiting to be sent, and each refused event until its author dismisses it. */
export default function ClockQueueNotices({ hasJustClocked }) {
  const dispatch = useDispatch();
  const { business, today } = useSalon();
  const isOffline = useIsOffline();
  const events = useSelector(selectClockEvents);
  const pendingEvents = events.filter((event) => event.status === 'pending');
  const refusedEvents = events.filter((event) => event.status === 'refused');
  // Online, an event is usually sent within a moment, and the notice would only flicker.
  const isWaiting = pendingEvents.length > 0 && (isOffline || !hasJustClocked);

  const describeEvent = ({ direction, at }) => `clock-${direction} at ${formatClockTime(at, today, business.timezone)}`;

  function renderRefusedEvent(event) {
    const reason = getRefusalMessage(event.refusal, business);
    return (
      <Notice
        key={event.key}
        hue="red"
        message={`Your ${describeEvent(event)} was not recorded. ${reason} If your hours are wrong, tell the owner.`}
        action={{ label: 'Dismiss', onPress: () => dispatch(dismissClockEvent(event)) }}
      />
    );
  }

  return (
    <>
      {isWaiting && (
        <Notice
          hue="sky"
          icon="cloud-upload"
          message={`Saved on this device, waiting to sync: ${pendingEvents.map(describeEvent).join(', ')}.`}
        />
      )}
      {refusedEvents.map(renderRefusedEvent)}
    </>
  );
}
