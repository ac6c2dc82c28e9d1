import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CornerDisc from '../../components/CornerDisc';
import { RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import Wordmark from './Wordmark';

export default function BrandBand() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: insets.top + SPACE.xl }]}>
      <CornerDisc />
      <Wordmark />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: 20,
    paddingBottom: SPACE.xl,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: palette.brand,
    overflow: 'hidden',
  },
});
