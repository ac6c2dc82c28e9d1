import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import { getInitials } from '../../../../components/Avatar';
import Icon from '../../../../components/Icon';
import Stack from '../../../../components/Stack';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../../constants/appointmentStatuses';

const MIN_NAME_WIDTH = 38;

export default function NarrowTileContent({ appointment, customerName, frame }) {
  const { hue, icon } = APPOINTMENT_STATUS_DISPLAY[appointment.status];
  return (
    <Stack gap={2} align="center" fill style={styles.content}>
      <Icon name={icon} size={14} color={hue} />
      <AppText variant="badge" align="center" numberOfLines={2} allowFontScaling={false} style={styles.name}>
        {frame.width >= MIN_NAME_WIDTH ? customerName : getInitials(customerName)}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2 },
  name: { alignSelf: 'stretch' },
});
