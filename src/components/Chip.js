import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import palette from '../constants/palette';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, icon, isSelected = false, isDimmed = false, style, ...touchableProps }) {
  const color = isSelected ? 'onBrand' : 'secondary';
  return (
    <Touchable
      style={[styles.chip, isDimmed && styles.dimmed, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <AppText variant={isDimmed ? 'body' : 'strong'} color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: 52,
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.chipEdge,
    backgroundColor: palette.card,
  },
  dimmed: { borderColor: palette.page, backgroundColor: palette.page },
  selected: { borderColor: palette.brand, backgroundColor: palette.brand },
  label: { flexShrink: 1 },
});
