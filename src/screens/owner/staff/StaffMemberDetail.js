import { buildUpcomingAppointmentsQuery } from '@bluebell/functions/domain/appointments/queries';
import { formatCount } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import LicenceWarnings from '../../practitioner/profiles/LicenceWarnings';
import ActivationButton from './ActivationButton';
import ContactCard from './ContactCard';
import HandOverSheet from './HandOverSheet';
import InvitationCard from './InvitationCard';
import PayRatesCard from './PayRatesCard';
import StaffLinks from './StaffLinks';
import { describeRole } from './staffText';

export default function StaffMemberDetail({ member, payRates }) {
  const { today, isReadOnly } = useSalon();
  const { openScreen } = useAppNavigation();
  const handOverSheet = useDisclosure();
  const { id: staffId, active } = member;
  const { data: bookings = [] } = useLiveQuery(!active && buildUpcomingAppointmentsQuery({ staffId, today }));

  return (
    <Screen
      title={member.name}
      subtitle={describeRole(member)}
      actions={
        <IconButton
          icon="create"
          label="Edit staff member"
          isWrite
          onPress={() => openScreen('StaffForm', { staffId })}
        />
      }
    >
      {!active && (
        <Notice
          hue="red"
          icon="lock-closed"
          message={`Deactivated. Their last day was ${formatDay(member.inactivePeriods.at(-1).lastDay)}.`}
        />
      )}
      {bookings.length > 0 && (
        <Notice
          icon="calendar"
          message={`They still have ${formatCount(bookings.length, 'upcoming booking')}.`}
          action={{ label: 'Hand over', isWrite: true, onPress: handOverSheet.open }}
        />
      )}
      {member.isDoctor && <LicenceWarnings staffId={staffId} />}
      <Grid>
        <Stack>
          {active && !member.userId && <InvitationCard member={member} />}
          <ContactCard member={member} />
          <PayRatesCard payRates={payRates} />
        </Stack>
        <Stack>
          <StaffLinks member={member} />
          <ActivationButton member={member} onDeactivated={handOverSheet.open} />
        </Stack>
      </Grid>
      {handOverSheet.isOpen && bookings.length > 0 && !isReadOnly && (
        <HandOverSheet member={member} bookingCount={bookings.length} onClose={handOverSheet.close} />
      )}
    </Screen>
  );
}
