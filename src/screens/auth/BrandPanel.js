import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import CornerDisc from '../../components/CornerDisc';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import BENEFITS from './benefits';
import OnBrandIcon from './OnBrandIcon';

export default function BrandPanel() {
  return (
    <View style={styles.panel}>
      <CornerDisc />
      <Stack gap={SPACE.xl} style={styles.content}>
        <Row gap={SPACE.md}>
          <OnBrandIcon name="notifications" isFilled />
          <AppText variant="title" color="onBrand" role="heading">
            Bluebell
          </AppText>
        </Row>
        <AppText variant="money" color="onBrand" style={styles.headline}>
          Run the whole day, from first booking to last receipt.
        </AppText>
        {BENEFITS.map(({ icon, title, caption }) => (
          <Row key={title} gap={SPACE.lg}>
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
  content: { width: '100%', maxWidth: 540, padding: 32 },
  headline: { fontSize: 38, lineHeight: 46, marginVertical: SPACE.md },
});
