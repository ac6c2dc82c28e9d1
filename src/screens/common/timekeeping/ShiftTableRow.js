import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { SPACE } from '../../../constants/layout';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { cellStyles } from './shiftTableLayout';
import { formatShiftDay, formatShiftDuration, formatShiftTimes, getShiftBadge } from './shiftText';

export default function ShiftTableRow({ shift, now }) {
  const { timezone } = useSalon().business;
  const { openScreen } = useAppNavigation();
  const duration = formatShiftDuration(shift);
  const badge = getShiftBadge(shift, now);

  return (
    <Touchable onPress={() => openScreen('Shift', { shiftId: shift.id })} style={styles.row}>
      <Row style={cellStyles.person}>
        <Avatar name={shift.name} size={32} />
        <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
          {shift.name}
        </AppText>
      </Row>
      <AppText style={cellStyles.day}>{formatShiftDay(shift, timezone)}</AppText>
      <AppText style={cellStyles.time}>{formatShiftTimes(shift, timezone)}</AppText>
      <Row justify="space-between" style={cellStyles.hours}>
        <AppText variant="strong">{duration ?? '–'}</AppText>
        {badge && <Badge {...badge} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, minHeight: 52 },
  name: { flex: 1 },
});
