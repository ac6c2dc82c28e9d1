import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import Chip from '../../../../components/Chip';
import ChipRow from '../../../../components/ChipRow';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useDisclosure from '../../../../hooks/useDisclosure';
import useIsWide from '../../../../hooks/useIsWide';
import useOpenRequestCount from '../../../../hooks/useOpenRequestCount';
import useSalon from '../../../../hooks/useSalon';
import useWaitlistMatches from '../../../../hooks/useWaitlistMatches';
import GoToDateSheet from './GoToDateSheet';
import StaffFilterChip from './StaffFilterChip';

export default function CalendarToolbar({ day, staffFilter, onDayChange }) {
  const { today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const isWide = useIsWide();
  const dateSheet = useDisclosure();
  const requestCount = useOpenRequestCount();
  const matchCount = useWaitlistMatches(day).length;
  const isFrontDesk = hasPermission('manageAllAppointments');

  return (
    <>
      <ChipRow isScrollable isFullBleed>
        {!isWide && day !== today && <Chip icon="today" label="Today" onPress={() => onDayChange(today)} />}
        {staffFilter.allStaff.length > 1 && <StaffFilterChip staffFilter={staffFilter} />}
        <Chip icon="walk" label="Walk-in" isWrite onPress={() => openScreen('AppointmentForm', { walkIn: 'true' })} />
        {requestCount > 0 && (
          <Chip icon="time" label={formatCount(requestCount, 'open request')} onPress={() => openScreen('Requests')} />
        )}
        {isFrontDesk && (
          <Chip
            icon="hourglass"
            label={joinCaption('Waiting list', matchCount > 0 && `${matchCount} could come`)}
            onPress={() => openScreen('Waitlist', { day })}
          />
        )}
        <Chip icon="calendar" label="Go to date" onPress={dateSheet.open} />
        {isFrontDesk && <Chip icon="cafe" label="Working hours" onPress={() => openScreen('WorkingHours')} />}
      </ChipRow>
      {dateSheet.isOpen && <GoToDateSheet day={day} onChange={onDayChange} onClose={dateSheet.close} />}
    </>
  );
}
