import { StyleSheet } from 'react-native';
import { FIELD_HEIGHT, RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';

/** The outlined, inset box that every input draws. */
export function getInputSurfaceStyle({ error, isFocused = false }) {
  return [styles.surface, isFocused && styles.focused, Boolean(error) && styles.invalid];
}

const styles = StyleSheet.create({
  surface: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.fieldEdge,
    backgroundColor: palette.inset,
  },
  focused: { borderColor: palette.accent, boxShadow: `0 0 0 3px ${palette.brandShadow}` },
  invalid: { borderColor: palette.danger },
});
