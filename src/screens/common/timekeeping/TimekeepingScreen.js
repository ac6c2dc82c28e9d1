import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { formatWorkedTime, isFlaggedShift, sumWorkedMs } from '@bluebell/functions/domain/timekeeping/shifts';
import { useState } from 'react';
import FigureRow from '../../../components/FigureRow';
import Screen from '../../../components/frame/Screen';
import RecordList from '../../../components/RecordList';
import useDisclosure from '../../../hooks/useDisclosure';
import useIsWide from '../../../hooks/useIsWide';
import useNow from '../../../hooks/useNow';
import usePeriod from '../../../hooks/usePeriod';
import useSalon from '../../../hooks/useSalon';
import ClockCard from './ClockCard';
import FlaggedShiftsNotice from './FlaggedShiftsNotice';
import ShiftFilters from './ShiftFilters';
import ShiftFormSheet from './ShiftFormSheet';
import ShiftRow from './ShiftRow';
import ShiftTableHeader from './ShiftTableHeader';
import { TABLE_BREAKPOINT } from './shiftTableLayout';
import ShiftTableRow from './ShiftTableRow';
import useShiftTable from './useShiftTable';

const NO_SHIFTS_STATE = {
  icon: 'time',
  hue: 'orange',
  title: 'No shifts on these days',
  message: 'A shift shows here from the moment of clocking in.',
};

export default function TimekeepingScreen({ staffId: initialStaffId = null }) {
  const { business, member, hasPermission } = useSalon();
  const isWide = useIsWide(TABLE_BREAKPOINT);
  const now = useNow();
  const addSheet = useDisclosure();
  const period = usePeriod('week');
  const [selectedStaffId, setSelectedStaffId] = useState(initialStaffId);

  const { range } = period;
  const canManage = hasPermission('manageShifts');
  const staffId = canManage ? selectedStaffId : member.id;
  const { query, columns, shifts } = useShiftTable({ range, staffId });
  const showsNames = isWide || !staffId;
  const sortableColumns = columns.filter((column) => showsNames || column.id !== 'person');
  const flaggedCount = shifts.filter((shift) => isFlaggedShift(shift, now)).length;
  const totals = [
    { label: 'Total hours', value: formatWorkedTime(sumWorkedMs(shifts, range, business.timezone)) },
    { label: 'Shifts', value: shifts.filter((shift) => !shift.isRemoved).length },
    { label: 'To correct', value: flaggedCount, color: flaggedCount > 0 ? 'danger' : 'text' },
  ];

  function renderShift(shift) {
    if (isWide) return <ShiftTableRow shift={shift} now={now} />;
    return <ShiftRow shift={shift} name={showsNames ? shift.name : null} now={now} />;
  }

  const header = (
    <>
      <ClockCard />
      {canManage && <FlaggedShiftsNotice />}
      <ShiftFilters period={period} staffId={staffId} onStaffChange={setSelectedStaffId} />
      {shifts.length > 0 && <FigureRow figures={totals} />}
      {shifts.length > 0 && <ShiftTableHeader columns={sortableColumns} />}
    </>
  );

  return (
    <Screen
      title="Timekeeping"
      subtitle={formatDayRange(range)}
      isScrollable={false}
      addAction={canManage && { label: 'Add shift', onPress: addSheet.open }}
    >
      <RecordList query={query} records={shifts} header={header} renderRow={renderShift} empty={NO_SHIFTS_STATE} />
      {addSheet.isOpen && <ShiftFormSheet staffId={staffId} onClose={addSheet.close} />}
    </Screen>
  );
}
