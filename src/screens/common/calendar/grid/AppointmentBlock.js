import { MINUTES_PER_DAY } from '@bluebell/functions/domain/time/durations';
import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../../components/Icon';
import Touchable from '../../../../components/Touchable';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import palette from '../../../../constants/palette';
import { formatServiceNames } from '../appointmentText';
import AppointmentTile from './AppointmentTile';
import { getBlockFrame } from './geometry';

function AppointmentBlock({ scale, customerName, staffName, onPress, ...block }) {
  const { appointment, startMinute, endMinute, cleanupEndMinute } = block;
  const frame = getBlockFrame(scale, block);
  const timeText = formatMinuteOfDay((startMinute + 2 * MINUTES_PER_DAY) % MINUTES_PER_DAY);
  const statusLabel = APPOINTMENT_STATUS_DISPLAY[appointment.status].label;

  return (
    <>
      {cleanupEndMinute > endMinute && (
        <View
          style={[
            styles.cleanup,
            getBlockFrame(scale, { ...block, startMinute: endMinute, endMinute: cleanupEndMinute }),
          ]}
        >
          <Icon name="sparkles" size={11} />
        </View>
      )}
      <Touchable
        aria-label={`${timeText} ${customerName}, ${formatServiceNames(appointment.items)} with ${staffName}, ${statusLabel}`}
        onPress={() => onPress(appointment)}
        style={[styles.block, frame]}
      >
        <AppointmentTile appointment={appointment} customerName={customerName} timeText={timeText} frame={frame} />
      </Touchable>
    </>
  );
}

export default memo(AppointmentBlock);

const styles = StyleSheet.create({
  block: { position: 'absolute' },
  cleanup: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    backgroundColor: palette.skeleton,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
