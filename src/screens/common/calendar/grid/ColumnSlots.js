import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { memo } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { range } from 'remeda';
import palette from '../../../../constants/palette';
import { GRID_SLOT_MINUTES } from './columns';
import { getSpanFrame } from './geometry';

/** Uses Pressable, because a Touchable for each of several hundred slots would subscribe to the store. */
function ColumnSlots({ label, scale, isWritable, onPress }) {
  const slotIndexes = range(scale.startMinute / GRID_SLOT_MINUTES, scale.endMinute / GRID_SLOT_MINUTES);
  return slotIndexes.map((slotIndex) => {
    const startMinute = slotIndex * GRID_SLOT_MINUTES;
    const frame = getSpanFrame(scale, { startMinute, endMinute: startMinute + GRID_SLOT_MINUTES });
    return (
      <Pressable
        key={slotIndex}
        role="button"
        aria-label={`${label} at ${formatMinuteOfDay(startMinute)}`}
        // The keyboard books through "New appointment", so that Tab moves from one appointment to the next.
        tabIndex={-1}
        disabled={!isWritable}
        onPress={() => onPress(startMinute)}
        style={({ pressed, hovered }) => [
          styles.slot,
          startMinute % 60 === 0 && styles.onTheHour,
          (pressed || hovered) && styles.highlighted,
          frame,
        ]}
      />
    );
  });
}

export default memo(ColumnSlots);

const styles = StyleSheet.create({
  slot: { position: 'absolute', left: 0, right: 0 },
  onTheHour: { borderTopWidth: 1, borderTopColor: palette.cardEdge },
  highlighted: { backgroundColor: palette.brandShadow },
});
