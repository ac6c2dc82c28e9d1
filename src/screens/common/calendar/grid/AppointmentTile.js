import { StyleSheet, View } from 'react-native';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import FullTileContent from './FullTileContent';
import NarrowTileContent from './NarrowTileContent';

const MIN_FULL_WIDTH = 66;

/** The face of an appointment on the grid. It shows as much as fits into `frame`. */
export default function AppointmentTile(contentProps) {
  const { appointment, frame } = contentProps;
  const { color, tint } = palette.hues[APPOINTMENT_STATUS_DISPLAY[appointment.status].hue];
  const Content = frame.width >= MIN_FULL_WIDTH ? FullTileContent : NarrowTileContent;
  return (
    <View
      style={[
        styles.tile,
        appointment.status === 'requested' && styles.request,
        { backgroundColor: tint, borderColor: color },
      ]}
    >
      <View style={[styles.accent, { backgroundColor: color }]} />
      <Content {...contentProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, flexDirection: 'row', borderRadius: 9, overflow: 'hidden' },
  request: { borderWidth: 1, borderStyle: 'dashed' },
  accent: { width: SPACE.xs },
});
