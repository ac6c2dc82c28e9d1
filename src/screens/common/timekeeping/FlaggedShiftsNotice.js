import { formatCount } from '@bluebell/functions/domain/text';
import { buildOpenShiftsQuery } from '@bluebell/functions/domain/timekeeping/queries';
import { isFlaggedShift } from '@bluebell/functions/domain/timekeeping/shifts';
import { sortBy, uniqueBy } from 'remeda';
import DividedRows from '../../../components/DividedRows';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/overlay/Sheet';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useNow from '../../../hooks/useNow';
import { FLAGGED_SHIFTS_QUERY } from '../../../services/queries/team';
import ShiftRow from './ShiftRow';
import { listFlagTexts } from './shiftText';

function ReviewNotice({ shifts, now }) {
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const sheet = useDisclosure();

  if (shifts.length === 1) {
    const [shift] = shifts;
    const [flagText] = listFlagTexts(shift, now);
    return (
      <Notice
        icon="flag"
        message={`${staff.byId[shift.staffId]?.name}’s shift ${flagText}.`}
        action={{ label: 'Review', onPress: () => openScreen('Shift', { shiftId: shift.id }) }}
      />
    );
  }
  return (
    <>
      <Notice
        icon="flag"
        message={`${formatCount(shifts.length, 'shift')} are flagged for correction.`}
        action={{ label: 'Review', onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <Sheet title="Flagged shifts" subtitle="They count towards pay once corrected" onClose={sheet.close}>
          <DividedRows>
            {shifts.map((shift) => (
              <ShiftRow key={shift.id} shift={shift} name={staff.byId[shift.staffId]?.name} now={now} />
            ))}
          </DividedRows>
        </Sheet>
      )}
    </>
  );
}

export default function FlaggedShiftsNotice() {
  const now = useNow();
  // An open shift becomes flagged by time alone, so no stored flag finds it.
  const { data: openShifts = [] } = useLiveQuery(buildOpenShiftsQuery());
  const { data: shiftsWithFlags = [] } = useLiveQuery(FLAGGED_SHIFTS_QUERY);
  const shifts = uniqueBy([...openShifts, ...shiftsWithFlags], ({ id }) => id).filter((shift) =>
    isFlaggedShift(shift, now),
  );

  return shifts.length > 0 ? <ReviewNotice shifts={sortBy(shifts, (shift) => shift.clockIn)} now={now} /> : null;
}
