import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import useIsWide from '../../hooks/useIsWide';
import AppText from '../AppText';
import CornerDisc from '../CornerDisc';
import Row from '../Row';
import Stack from '../Stack';
import ScreenTitle from './ScreenTitle';

export default function BandHeader({ title, subtitle, actions, children }) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Stack style={[styles.band, isWide ? styles.wideBand : { paddingTop: insets.top + SPACE.lg }]}>
      <CornerDisc />
      <Row wrap={isWide}>
        <Stack gap={2} style={styles.titles}>
          <ScreenTitle title={title} color="onBrand" />
          {subtitle ? <AppText color="onBrand">{subtitle}</AppText> : null}
        </Stack>
        <Row wrap={isWide} style={styles.actions}>
          {actions}
        </Row>
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: 18,
    paddingVertical: SPACE.lg,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: palette.brand,
    overflow: 'hidden',
  },
  wideBand: { paddingHorizontal: SPACE.xl, borderRadius: RADIUS.header },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  actions: { maxWidth: '100%' },
});
