import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { clamp } from 'remeda';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import IconBadge from '../../../components/IconBadge';
import Touchable from '../../../components/Touchable';
import { SPACE } from '../../../constants/layout';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useMenu from '../../../navigation/useMenu';

const MIN_TILE_WIDTH = 78;
const MAX_COLUMN_COUNT = 4;

export default function ModuleTiles() {
  const { openScreen } = useAppNavigation();
  const items = useMenu().sections.flatMap((section) => section.items);
  const { fontScale } = useWindowDimensions();
  const [cardWidth, setCardWidth] = useState(0);

  const fittingCount = Math.floor((cardWidth - 2 * SPACE.lg) / (MIN_TILE_WIDTH * fontScale));
  const columnCount = cardWidth > 0 ? clamp(fittingCount, { min: 1, max: MAX_COLUMN_COUNT }) : MAX_COLUMN_COUNT;
  return (
    <Card title="Manage" gap={6} onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}>
      <Grid columns={columnCount} wideColumns={columnCount} gap={0}>
        {items.map(({ name, title, icon, hue }) => (
          <Touchable key={name} onPress={() => openScreen(name)} style={styles.tile}>
            <IconBadge icon={icon} hue={hue} size={44} />
            <AppText variant="caption" align="center" style={styles.label}>
              {title}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingVertical: 8 },
  label: { fontWeight: '700' },
});
