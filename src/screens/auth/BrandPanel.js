import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import CornerDisc from '../../components/CornerDisc';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import BENEFITS from './benefits';
import CalendarIllustration from './CalendarIllustration';
import OnBrandIcon from './OnBrandIcon';
import Wordmark from './Wordmark';

// The panel does not scroll, so a shorter window omits the illustration.
const MIN_ILLUSTRATED_HEIGHT = 720;

export default function BrandPanel() {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.panel}>
      <CornerDisc />
      <Stack gap={SPACE.xl} style={styles.content}>
        <Wordmark />
        <AppText variant="money" color="onBrand">
          Run the whole day, from first booking to last receipt.
        </AppText>
        {height >= MIN_ILLUSTRATED_HEIGHT && <CalendarIllustration />}
        <Stack gap={SPACE.lg}>
          {BENEFITS.map(({ icon, title, caption }) => (
            <Row key={title} gap={SPACE.md}>
              <OnBrandIcon name={icon} />
              <Stack gap={2} fill>
                <AppText variant="section" color="onBrand">
                  {title}
                </AppText>
                <AppText color="onBrand">{caption}</AppText>
              </Stack>
            </Row>
          ))}
        </Stack>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.brand,
    overflow: 'hidden',
  },
  content: { width: '100%', maxWidth: 520, padding: 32 },
});
