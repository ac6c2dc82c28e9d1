import { canRecordConsumables, isEditable } from '@bluebell/functions/domain/appointments/statuses';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import Screen from '../../../../components/frame/Screen';
import Grid from '../../../../components/Grid';
import IconButton from '../../../../components/IconButton';
import Stack from '../../../../components/Stack';
import useAppNavigation from '../../../../hooks/useAppNavigation';
import useSalon from '../../../../hooks/useSalon';
import AppointmentClinicalCard from '../../../practitioner/charts/AppointmentClinicalCard';
import CustomerNotices from '../CustomerNotices';
import AppointmentSummary from './AppointmentSummary';
import BookedServices from './BookedServices';
import ConsumablesCard from './ConsumablesCard';
import FreedSlotMatches from './FreedSlotMatches';
import MainActions from './MainActions';
import SecondaryActions from './SecondaryActions';
import StatusHistory from './StatusHistory';
import useStatusActions from './useStatusActions';

export default function AppointmentDetail({ storedAppointment }) {
  const { openScreen } = useAppNavigation();
  const statusActions = useStatusActions(storedAppointment);
  const { appointment } = statusActions;
  const openForm = () => openScreen('AppointmentForm', { id: appointment.id });
  // Consent and the note are a doctor's main actions, so for them the card precedes the booking's.
  const isDoctor = useSalon().hasPermission('writeCharts');
  const clinicalCard = <AppointmentClinicalCard appointment={storedAppointment} />;

  return (
    <Screen
      isNarrow
      title="Appointment"
      subtitle={formatDay(appointment.day, 'EEEE d MMMM yyyy')}
      actions={
        isEditable(appointment) && <IconButton icon="create" label="Edit appointment" isWrite onPress={openForm} />
      }
      footer={<MainActions {...statusActions} />}
    >
      <CustomerNotices customerId={appointment.customerId} />
      <Grid>
        <Stack>
          <AppointmentSummary appointment={appointment} />
          <BookedServices items={appointment.items} />
          {isDoctor && clinicalCard}
          {storedAppointment.status === 'cancelled' && <FreedSlotMatches appointment={storedAppointment} />}
          <SecondaryActions {...statusActions} onReschedule={openForm} />
        </Stack>
        <Stack>
          {!isDoctor && clinicalCard}
          {canRecordConsumables(appointment) && <ConsumablesCard appointment={storedAppointment} />}
          <StatusHistory
            appointment={storedAppointment}
            isBusy={statusActions.isBusy}
            onUndo={statusActions.undoTransition}
          />
        </Stack>
      </Grid>
    </Screen>
  );
}
