import { MINUTES_PER_DAY } from '@bluebell/functions/domain/time/durations';
import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import Touchable from '../../../../components/Touchable';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import { formatServiceNames } from '../appointmentText';
import AppointmentTile from './AppointmentTile';

/** An appointment's tile at `frame`, which opens it. */
export default function AppointmentButton({ block, frame, customerName, staffName, onPress }) {
  const { appointment, startMinute } = block;
  const timeText = formatMinuteOfDay((startMinute + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY);
  const statusLabel = APPOINTMENT_STATUS_DISPLAY[appointment.status].label;

  return (
    <Touchable
      aria-label={`${timeText} ${customerName}, ${formatServiceNames(appointment.items)} with ${staffName}, ${statusLabel}`}
      onPress={() => onPress(appointment)}
      style={[styles.button, frame]}
    >
      <AppointmentTile appointment={appointment} customerName={customerName} timeText={timeText} frame={frame} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute' },
});
