import { addDays, getWeekRange, listDays } from '@bluebell/functions/domain/time/days';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../../../components/AppText';
import Touchable from '../../../../components/Touchable';
import { RADIUS } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import useSalon from '../../../../hooks/useSalon';
import { createHorizontalPan, getSwipeDirection } from '../swipe';

/** The days of the week around `day`. A swipe moves a whole week. */
export default function WeekStrip({ day, onChange }) {
  const { today } = useSalon();
  const weekDays = listDays(getWeekRange(day));
  const swipe = createHorizontalPan().onEnd(({ translationX }) =>
    onChange(addDays(day, getSwipeDirection(translationX) * weekDays.length)),
  );

  function renderDay(weekDay) {
    const isSelected = weekDay === day;
    const textProps = { color: isSelected ? 'brand' : 'onBrand', maxFontSizeMultiplier: 1.3 };
    return (
      <Touchable
        key={weekDay}
        role="radio"
        aria-checked={isSelected}
        aria-label={formatDay(weekDay, 'EEEE d MMMM')}
        onPress={() => onChange(weekDay)}
        style={[styles.day, weekDay === today && styles.today, isSelected && styles.selected]}
      >
        <AppText variant="caption" {...textProps}>
          {formatDay(weekDay, 'EEE')}
        </AppText>
        <AppText variant="section" {...textProps}>
          {formatDay(weekDay, 'd')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View role="radiogroup" aria-label="Days of the week" style={styles.strip}>
        {weekDays.map(renderDay)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // White text on the band's pale disc falls short of a 4.5 contrast, so the strip has a darker track.
  strip: { flexDirection: 'row', borderRadius: RADIUS.field, backgroundColor: palette.brandDeep },
  day: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field },
  today: { borderWidth: 1, borderColor: palette.onBrand },
  selected: { backgroundColor: palette.onBrand },
});
