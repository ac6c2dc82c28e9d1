import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { range } from 'remeda';
import AppText from '../../../../components/AppText';
import palette from '../../../../constants/palette';
import { COLUMN_HEADER_HEIGHT, getOffsetY, TIME_AXIS_WIDTH } from './geometry';

const LABEL_HEIGHT = 18;

/** Stays beside the horizontal scroll view and follows the vertical one. */
function TimeAxis({ scale, scrollY }) {
  const minutes = range(scale.startMinute / 60, scale.endMinute / 60 + 1).map((hour) => hour * 60);
  return (
    <View style={styles.axis} aria-hidden>
      <Animated.View
        style={{
          height: getOffsetY(scale, scale.endMinute) + LABEL_HEIGHT,
          transform: [{ translateY: Animated.multiply(scrollY, -1) }],
        }}
      >
        {minutes.map((minute) => (
          <AppText
            key={minute}
            variant="caption"
            color="secondary"
            allowFontScaling={false}
            style={[styles.label, { top: getOffsetY(scale, minute) - LABEL_HEIGHT / 2 }]}
          >
            {formatMinuteOfDay(minute)}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
}

export default memo(TimeAxis);

const styles = StyleSheet.create({
  axis: {
    width: TIME_AXIS_WIDTH,
    marginTop: COLUMN_HEADER_HEIGHT - 1,
    borderTopWidth: 1,
    borderTopColor: palette.cardEdge,
    overflow: 'hidden',
  },
  label: { position: 'absolute', right: 6, lineHeight: LABEL_HEIGHT },
});
