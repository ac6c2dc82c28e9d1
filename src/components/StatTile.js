import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import palette from '../constants/palette';
import AppText from './AppText';
import { CARD_SURFACE } from './Card';
import IconBadge from './IconBadge';
import Stack from './Stack';
import Touchable from './Touchable';

export default function StatTile({ icon, hue = 'blue', value, label, onPress }) {
  return (
    <Touchable onPress={onPress} style={[styles.tile, { borderTopColor: palette.hues[hue].color }]}>
      <IconBadge icon={icon} hue={hue} />
      <Stack gap={0} style={styles.figure}>
        <AppText variant="title">{value ?? '–'}</AppText>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...CARD_SURFACE,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
    rowGap: SPACE.xs,
    padding: SPACE.md,
    borderTopWidth: 3,
  },
  // In a narrow tile the figure wraps below the icon, so that its label never breaks inside a word.
  figure: { minWidth: 76, maxWidth: '100%' },
});
