import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import palette from '../constants/palette';
import useIsWide from '../hooks/useIsWide';
import AppText from './AppText';
import { CARD_SURFACE } from './Card';
import Touchable from './Touchable';

// Three ten-digit amounts fit a phone only in the smaller type.
const MAX_LARGE_VALUE_LENGTH = 10;

const isLongValue = (value) => String(value).replaceAll(' ', '').length > MAX_LARGE_VALUE_LENGTH;

/**
 * Two to four figures side by side: `[{ label, value, color, onPress }]`. Falsy entries are skipped.
 * A figure too wide for its share wraps the row, so that an amount never breaks between digits.
 */
export default function FigureRow({ figures }) {
  const visibleFigures = figures.filter(Boolean);
  const isWide = useIsWide();
  const hasLongValue = !isWide && visibleFigures.some(({ value }) => isLongValue(value));
  const minWidth = `${Math.floor(99 / visibleFigures.length)}%`;
  return (
    <View style={styles.card}>
      {visibleFigures.map(({ label, value, color, onPress }, index) => {
        const Cell = onPress ? Touchable : View;
        return (
          <Cell key={label} onPress={onPress} style={[styles.cell, { minWidth }, index > 0 && styles.dividedCell]}>
            <AppText variant={hasLongValue ? 'label' : 'section'} color={color} align="center">
              {value}
            </AppText>
            <AppText variant="caption" color="secondary" align="center">
              {label}
            </AppText>
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SURFACE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACE.sm,
    paddingVertical: SPACE.md,
    paddingHorizontal: SPACE.xs,
  },
  cell: { flexGrow: 1, maxWidth: '100%', minHeight: 44, justifyContent: 'center', gap: 2, paddingHorizontal: 2 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: palette.divider },
});
