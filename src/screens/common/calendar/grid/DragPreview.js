import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { SHADOW } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import useCustomerDirectory from '../../../../hooks/useCustomerDirectory';
import AppointmentTile from './AppointmentTile';

const SNAP_DURATION_MS = 70;

/** A lifted copy of the dragged appointment, which glides to the slot in which it would land. */
export default function DragPreview({ block, startMinute, frame }) {
  const { getName } = useCustomerDirectory();
  const { left: x, top: y } = frame;
  const [position] = useState(() => new Animated.ValueXY({ x, y }));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(position, { toValue: { x, y }, duration: SNAP_DURATION_MS, useNativeDriver }).start();
  }, [position, x, y]);

  return (
    <Animated.View
      style={[
        styles.preview,
        { width: frame.width, height: frame.height, transform: position.getTranslateTransform() },
      ]}
    >
      <AppointmentTile
        appointment={block.appointment}
        customerName={getName(block.appointment.customerId)}
        timeText={formatMinuteOfDay(startMinute)}
        frame={frame}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: {
    position: 'absolute',
    borderRadius: 9,
    boxShadow: `0 0 0 2px ${palette.accent}, ${SHADOW.button}`,
    pointerEvents: 'none',
  },
});
