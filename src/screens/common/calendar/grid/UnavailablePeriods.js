import { StyleSheet, View } from 'react-native';
import { times } from 'remeda';
import AppText from '../../../../components/AppText';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import { formatUnavailablePeriod } from '../../../manager/schedules/scheduleText';
import { getSpanFrame } from './geometry';

const MIN_LABELED_WIDTH = 60;
const MIN_LABELED_HEIGHT = 23;
// A long period repeats its label, so that one is in view at any scroll position.
const LABEL_SPACING = 384;

/** Shades the times at which the column takes no bookings. Where `periods` overlap, the earlier one is on top. */
export default function UnavailablePeriods({ periods, scale }) {
  return [...periods].reverse().map((period, periodIndex) => {
    const frame = getSpanFrame(scale, period);
    const labelCount = Math.ceil((frame.height - MIN_LABELED_HEIGHT) / LABEL_SPACING);
    const renderLabel = (labelIndex) => (
      <AppText key={labelIndex} variant="caption" color="secondary" style={styles.label}>
        {formatUnavailablePeriod(period)}
      </AppText>
    );
    return (
      <View key={periodIndex} style={[styles.period, frame]}>
        {scale.columnWidth >= MIN_LABELED_WIDTH && times(labelCount, renderLabel)}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  period: { position: 'absolute', left: 0, right: 0, backgroundColor: palette.page, overflow: 'hidden' },
  label: { minHeight: LABEL_SPACING, paddingHorizontal: 6, paddingTop: SPACE.xs },
});
