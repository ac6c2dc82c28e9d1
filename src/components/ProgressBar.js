import { StyleSheet, View } from 'react-native';
import { clamp } from 'remeda';
import { RADIUS } from '../constants/layout';
import palette from '../constants/palette';

export default function ProgressBar({ label, fraction, isOnBrand = false }) {
  const percent = Math.round(clamp(fraction || 0, { min: 0, max: 1 }) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnBrand && styles.trackOnBrand]}
    >
      <View style={[styles.bar, isOnBrand && styles.barOnBrand, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.skeleton },
  trackOnBrand: { backgroundColor: palette.brandDeep },
  bar: { height: 8, borderRadius: RADIUS.pill, backgroundColor: palette.accent },
  barOnBrand: { backgroundColor: palette.onBrand },
});
