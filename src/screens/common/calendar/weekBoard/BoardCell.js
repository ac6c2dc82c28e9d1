import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Icon from '../../../../components/Icon';
import { SPACE } from '../../../../constants/layout';
import palette from '../../../../constants/palette';
import useCustomerDirectory from '../../../../hooks/useCustomerDirectory';
import { formatPeriod, formatUnavailablePeriod } from '../../../manager/schedules/scheduleText';
import AppointmentButton from '../grid/AppointmentButton';
import { getFreeTileFrame, getTileFrame } from './boardLayout';
import { isWholeDay } from './freeTimeText';

function formatAbsence(periods) {
  const wholeDayPeriod = periods.find(isWholeDay);
  if (wholeDayPeriod) return formatUnavailablePeriod(wholeDayPeriod);
  const timeOff = periods.find(({ kind }) => kind === 'time_off');
  return timeOff && `Off ${formatPeriod(timeOff)}`;
}

/** One person's day on the week board. A tap beside its appointments books that person on that day. */
function BoardCell({ column, isWritable, onFreePress, onAppointmentPress, ...frame }) {
  const { getName } = useCustomerDirectory();
  const { day, member, blocks, unavailablePeriods, freeTimeText } = column;
  const availabilityText = freeTimeText ?? formatAbsence(unavailablePeriods);

  return (
    <View style={[styles.cell, frame]}>
      <Pressable
        role="button"
        aria-label={joinCaption(`Book ${member.name} on ${formatDay(day, 'EEEE')}`, availabilityText)}
        tabIndex={-1}
        disabled={!isWritable}
        onPress={() => onFreePress(column)}
        style={({ pressed, hovered }) => [
          styles.background,
          unavailablePeriods.some(isWholeDay) && styles.unavailable,
          (pressed || hovered) && styles.highlighted,
        ]}
      >
        <View style={[styles.freeTile, getFreeTileFrame(column, frame.width)]}>
          {availabilityText ? (
            <AppText variant="caption" color="secondary" numberOfLines={2} allowFontScaling={false}>
              {availabilityText}
            </AppText>
          ) : (
            <Icon name="add" size={16} color="muted" />
          )}
        </View>
      </Pressable>
      {blocks.map((block, index) => (
        <AppointmentButton
          key={block.appointment.id}
          block={block}
          frame={getTileFrame(index, frame.width)}
          customerName={getName(block.appointment.customerId)}
          staffName={member.name}
          onPress={onAppointmentPress}
        />
      ))}
    </View>
  );
}

export default memo(BoardCell);

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  background: {
    flex: 1,
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.skeleton,
    borderLeftColor: palette.brandSoft,
  },
  unavailable: { backgroundColor: palette.page },
  highlighted: { backgroundColor: palette.hues.blue.tint },
  freeTile: { position: 'absolute', justifyContent: 'center', paddingHorizontal: SPACE.xs },
});
