import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/Touchable';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useSalon from '../../../../hooks/useSalon';
import { toDayParam } from '../routeParams';

export default function DayHeader({ day, width, isAboveStaff }) {
  const { today } = useSalon();
  const { openScreen } = useAppNavigation();
  const isToday = day === today;
  return (
    <Touchable
      aria-label={`Show ${formatDay(day, 'EEEE d MMMM')}`}
      onPress={() => openScreen('Calendar', { view: 'day', day: toDayParam(day, today) })}
      style={[styles.header, isAboveStaff && styles.aboveStaff, isToday && styles.today, { width }]}
    >
      <AppText variant="caption" color={isToday ? 'accent' : 'secondary'} allowFontScaling={false}>
        {formatDay(day, 'EEE')}
      </AppText>
      <AppText variant="rowTitle" color={isToday ? 'accent' : 'text'} allowFontScaling={false}>
        {formatDay(day, 'd')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'center' },
  aboveStaff: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACE.xs,
    paddingTop: SPACE.xs,
    borderLeftWidth: 1,
    borderLeftColor: palette.brandSoft,
  },
  today: { backgroundColor: palette.inset },
});
