import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import { isOpenShift } from '@bluebell/functions/domain/timekeeping/shifts';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FigureRow from '../../../components/FigureRow';
import Screen from '../../../components/frame/Screen';
import Notice from '../../../components/Notice';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';
import RemoveShiftSheet from './RemoveShiftSheet';
import ShiftFormSheet from './ShiftFormSheet';
import ShiftHistory from './ShiftHistory';
import { formatClockTime, formatShiftDuration, listFlagTexts } from './shiftText';

export default function ShiftDetail({ shift }) {
  const { business, hasPermission } = useSalon();
  const { timezone } = business;
  const staff = useStaff();
  const flagTexts = listFlagTexts(shift, useNow());
  const correctSheet = useDisclosure();
  const removeSheet = useDisclosure();
  const day = getDay(shift.clockIn, timezone);
  const isOpen = isOpenShift(shift);
  const canManage = hasPermission('manageShifts');

  return (
    <Screen
      title={staff.byId[shift.staffId]?.name}
      subtitle={`Shift of ${formatDay(day, 'EEEE d MMMM yyyy')}`}
      isNarrow
    >
      {shift.isRemoved && <Notice hue="grey" icon="trash" message="This shift was removed and does not count." />}
      {flagTexts.length > 0 && (
        <Notice
          icon="flag"
          message={`This shift ${flagTexts.join(' and ')}. It counts towards pay once ${canManage ? 'you have' : 'the owner has'} checked and saved its times.`}
        />
      )}
      <FigureRow
        figures={[
          { label: 'In', value: formatTime(shift.clockIn, timezone) },
          { label: 'Out', value: isOpen ? 'Not yet' : formatClockTime(shift.clockOut, day, timezone) },
          { label: 'Hours', value: formatShiftDuration(shift) ?? '–' },
        ]}
      />
      {canManage && !shift.isRemoved && (
        <ButtonRow>
          <Button label="Correct" icon="create" isWrite isAllowedWhenReadOnly={isOpen} onPress={correctSheet.open} />
          <Button label="Remove" icon="trash" variant="danger" isWrite onPress={removeSheet.open} />
        </ButtonRow>
      )}
      <ShiftHistory shift={shift} />
      {correctSheet.isOpen && <ShiftFormSheet shift={shift} onClose={correctSheet.close} />}
      {removeSheet.isOpen && <RemoveShiftSheet shift={shift} onClose={removeSheet.close} />}
    </Screen>
  );
}
