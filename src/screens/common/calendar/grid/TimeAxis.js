import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { range } from 'remeda';
import AppText from '../../../../components/AppText';
import { getOffsetY } from './geometry';

const LABEL_HEIGHT = 18;

function TimeAxis({ scale }) {
  const minutes = range(scale.startMinute / 60, scale.endMinute / 60 + 1).map((hour) => hour * 60);
  return minutes.map((minute) => (
    <AppText
      key={minute}
      aria-hidden
      variant="caption"
      color="secondary"
      allowFontScaling={false}
      style={[styles.label, { top: getOffsetY(scale, minute) - LABEL_HEIGHT / 2 }]}
    >
      {formatMinuteOfDay(minute)}
    </AppText>
  ));
}

export default memo(TimeAxis);

const styles = StyleSheet.create({
  label: { position: 'absolute', right: 6, lineHeight: LABEL_HEIGHT },
});
