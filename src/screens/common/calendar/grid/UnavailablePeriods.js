import { joinCaption } from '@bluebell/functions/domain/text';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import { getSpanFrame } from './geometry';

const LABEL_BY_KIND = { closed: 'Closed', time_off: 'Time off', off_duty: 'Not working', break: 'Break' };
const MIN_LABELED_WIDTH = 60;
const MIN_LABELED_HEIGHT = 24;

/** Shades the times at which the column takes no bookings. Where `periods` overlap, the earlier one is on top. */
export default function UnavailablePeriods({ periods, scale }) {
  return [...periods].reverse().map((period, index) => {
    const frame = getSpanFrame(scale, period);
    const hasLabel = scale.columnWidth >= MIN_LABELED_WIDTH && frame.height >= MIN_LABELED_HEIGHT;
    return (
      <View key={index} style={[styles.period, frame]}>
        {hasLabel && (
          <AppText variant="caption" color="secondary" style={styles.label}>
            {joinCaption(LABEL_BY_KIND[period.kind], period.note)}
          </AppText>
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  period: { position: 'absolute', left: 0, right: 0, backgroundColor: palette.page, overflow: 'hidden' },
  label: { paddingHorizontal: 6, paddingTop: SPACE.xs },
});
