import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import Row from '../../../../components/Row';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';
import { SPACE } from '../../../../constants/layout';
import { formatServiceNames } from '../appointmentText';

const MIN_TWO_LINE_HEIGHT = 36;
const MIN_THREE_LINE_HEIGHT = 54;
const MIN_WRAPPED_HEIGHT = 86;
const MIN_BADGE_BESIDE_TIME_WIDTH = 104;
const MAX_FONT_SCALE = 1.3;

function getHeading({ status }, timeText, frame) {
  if (status !== 'requested') return timeText;
  return frame.width >= MIN_BADGE_BESIDE_TIME_WIDTH ? `${timeText} Request` : 'Request';
}

export default function FullTileContent({ appointment, customerName, timeText, frame }) {
  const { hue, icon } = APPOINTMENT_STATUS_DISPLAY[appointment.status];
  const isOneLine = frame.height < MIN_TWO_LINE_HEIGHT;
  const textProps = {
    numberOfLines: frame.height >= MIN_WRAPPED_HEIGHT ? 2 : 1,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  const nameStyle = [appointment.status === 'cancelled' && styles.cancelled, isOneLine && styles.shrinking];
  const name = (
    <AppText variant="label" style={nameStyle} {...textProps}>
      {customerName}
    </AppText>
  );

  return (
    <View style={styles.content}>
      <Row gap={2}>
        <Row gap={SPACE.xs} fill>
          <AppText variant="badge" color={hue} numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {getHeading(appointment, timeText, frame)}
          </AppText>
          {isOneLine && name}
        </Row>
        <Icon name={icon} size={14} color={hue} />
      </Row>
      {!isOneLine && name}
      {frame.height >= MIN_THREE_LINE_HEIGHT && (
        <AppText variant="caption" color="secondary" {...textProps}>
          {formatServiceNames(appointment.items)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingTop: 3, paddingLeft: SPACE.xs, paddingRight: 3 },
  cancelled: { textDecorationLine: 'line-through' },
  shrinking: { flex: 1 },
});
