import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import useSalon from '../../../../hooks/useSalon';

export default function DayHeader({ day, width, isAboveStaff }) {
  const isToday = day === useSalon().today;
  return (
    <View style={[styles.header, isAboveStaff && styles.aboveStaff, isToday && styles.today, { width }]}>
      <AppText variant="caption" color={isToday ? 'accent' : 'secondary'} allowFontScaling={false}>
        {formatDay(day, 'EEE')}
      </AppText>
      <AppText variant="rowTitle" color={isToday ? 'accent' : 'text'} allowFontScaling={false}>
        {formatDay(day, 'd')}
      </AppText>
    </View>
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
