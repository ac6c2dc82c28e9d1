import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/Touchable';
import { RADIUS, SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useSalon from '../../../../hooks/useSalon';
import { toDayParam } from '../routeParams';

/** Names a day of the week view, and opens it in the day view. */
export default function DayHeader({ day, style, ...touchableProps }) {
  const { today } = useSalon();
  const { openScreen } = useAppNavigation();
  const isToday = day === today;
  return (
    <Touchable
      aria-label={`Show ${formatDay(day, 'EEEE d MMMM')}`}
      onPress={() => openScreen('Calendar', { view: 'day', day: toDayParam(day, today) })}
      style={[styles.header, style]}
      {...touchableProps}
    >
      <AppText variant="caption" color={isToday ? 'accent' : 'secondary'} allowFontScaling={false}>
        {formatDay(day, 'EEE')}
      </AppText>
      <View style={[styles.date, isToday && styles.today]}>
        <AppText variant="rowTitle" color={isToday ? 'onBrand' : 'text'} allowFontScaling={false}>
          {formatDay(day, 'd')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingTop: SPACE.xs },
  date: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  today: { backgroundColor: palette.brand },
});
