import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Row from '../../../../components/Row';
import Touchable from '../../../../components/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import { toOptions } from '../../../../utils/options';

const VIEW_OPTIONS = toOptions({ day: 'Day', week: 'Week' });

export default function ViewSwitch({ value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Calendar view" gap={0} style={styles.track}>
      {VIEW_OPTIONS.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText variant="overline" color={isSelected ? 'brand' : 'onBrand'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: palette.brandDeep },
  option: { minHeight: TOUCH_TARGET, paddingVertical: SPACE.xs },
  pill: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 14, borderRadius: RADIUS.pill },
  selectedPill: { backgroundColor: palette.onBrand },
});
