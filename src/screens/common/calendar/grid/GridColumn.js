import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { memo, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import palette from '../../../../constants/palette';
import useCustomerDirectory from '../../../../hooks/useCustomerDirectory';
import AppointmentBlock from './AppointmentBlock';
import ColumnSlots from './ColumnSlots';
import { getOffsetY } from './geometry';
import UnavailablePeriods from './UnavailablePeriods';

function GridColumn({ column, left, scale, isWeek, isWritable, nowMinute, onSlotPress, onAppointmentPress }) {
  const { getName } = useCustomerDirectory();
  const { day, member, blocks, unavailablePeriods } = column;
  const isNowVisible = nowMinute !== null && nowMinute >= scale.startMinute && nowMinute <= scale.endMinute;

  // The slots are the costly part of a column, so their handler must not change with its appointments.
  const columnRef = useRef(column);
  useEffect(() => {
    columnRef.current = column;
  }, [column]);
  const handleSlotPress = useCallback((minute) => onSlotPress(columnRef.current, minute), [onSlotPress]);

  return (
    <View style={[styles.column, { left, width: scale.columnWidth }]}>
      <UnavailablePeriods periods={unavailablePeriods} scale={scale} />
      <ColumnSlots
        label={isWeek ? `Book ${member.name} on ${formatDay(day, 'EEEE')}` : `Book ${member.name}`}
        scale={scale}
        isWritable={isWritable}
        onPress={handleSlotPress}
      />
      <View style={styles.rule} />
      {isNowVisible && <View testID="now-line" style={[styles.nowLine, { top: getOffsetY(scale, nowMinute) }]} />}
      {blocks.map((block) => (
        <AppointmentBlock
          key={block.appointment.id}
          {...block}
          scale={scale}
          customerName={getName(block.appointment.customerId)}
          staffName={member.name}
          onPress={onAppointmentPress}
        />
      ))}
    </View>
  );
}

export default memo(GridColumn);

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0 },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: palette.cardEdge },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: palette.danger,
    pointerEvents: 'none',
  },
});
