import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Row from '../../../../components/Row';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import { formatServiceNames } from '../appointmentText';

const MIN_TWO_LINE_HEIGHT = 36;
const MIN_THREE_LINE_HEIGHT = 64;
const MIN_FULL_WIDTH = 66;
const MIN_BADGE_BESIDE_TIME_WIDTH = 116;

/** The face of an appointment on the grid. It shows as much as fits into `frame`. */
export default function AppointmentTile({ appointment, customerName, timeText, frame }) {
  const { hue, icon } = APPOINTMENT_STATUS_DISPLAY[appointment.status];
  const { color, tint } = palette.hues[hue];
  const isRequest = appointment.status === 'requested';
  const tileStyle = [styles.tile, isRequest && styles.request, { backgroundColor: tint, borderColor: color }];
  const nameStyle = appointment.status === 'cancelled' && styles.cancelled;
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
  const accent = <View style={[styles.accent, { backgroundColor: color }]} />;

  if (frame.width < MIN_FULL_WIDTH) {
    return (
      <View style={[tileStyle, styles.narrow]}>
        {accent}
        <AppText variant="badge" style={nameStyle} {...textProps}>
          {customerName}
        </AppText>
        <Icon name={icon} size={14} color={hue} />
      </View>
    );
  }

  const isOneLine = frame.height < MIN_TWO_LINE_HEIGHT;
  const isTall = frame.height >= MIN_THREE_LINE_HEIGHT;
  const isBadgeBesideTime = isRequest && frame.width >= MIN_BADGE_BESIDE_TIME_WIDTH;
  const name = (
    <AppText
      variant="label"
      {...textProps}
      numberOfLines={isTall ? 2 : 1}
      style={[nameStyle, isOneLine && styles.shrinking]}
    >
      {customerName}
    </AppText>
  );
  return (
    <View style={tileStyle}>
      {accent}
      <Row gap={SPACE.xs}>
        <Row gap={SPACE.xs} fill>
          <AppText variant="badge" color={hue} maxFontSizeMultiplier={1.3}>
            {isBadgeBesideTime ? `${timeText} Request` : timeText}
          </AppText>
          {isOneLine && name}
        </Row>
        <Icon name={icon} size={14} color={hue} />
      </Row>
      {!isOneLine && name}
      {isRequest && !isBadgeBesideTime && (
        <AppText variant="badge" color={hue} {...textProps}>
          Request
        </AppText>
      )}
      {isTall && (
        <AppText variant="caption" color="secondary" {...textProps} numberOfLines={2}>
          {formatServiceNames(appointment.items)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingTop: 3, paddingLeft: SPACE.sm, paddingRight: 3, borderRadius: 9, overflow: 'hidden' },
  request: { borderWidth: 1, borderStyle: 'dashed' },
  narrow: { alignItems: 'center', gap: 2, paddingLeft: SPACE.xs, paddingRight: 0 },
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACE.xs },
  cancelled: { textDecorationLine: 'line-through' },
  shrinking: { flexShrink: 1 },
});
