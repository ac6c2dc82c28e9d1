import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import { getInstant, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildFollowUpVisitsQuery } from '../../../services/queries/clinical';
import { showToast } from '../../../store/feedback';
import { getRefusalMessage } from '../../../utils/refusalMessage';
import ClinicalField from './ClinicalField';

/** One tap books the note's services with its author on the follow-up day, at the visit's time of day. */
export default function FollowUpRow({ note }) {
  const { business, member, today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const saveAppointment = useCommand('saveAppointment', {
    successMessage: 'Follow-up booked',
    overrideLabel: 'Book anyway',
  });

  const { customerId, authorStaffId: staffId } = note;
  const day = note.content.followUpDay;
  const isBookable = day >= today && (staffId === member.id || hasPermission('manageAllAppointments'));
  const { data: visits } = useLiveQuery(isBookable && buildFollowUpVisitsQuery({ customerId, staffId, day }));
  const bookedVisit = visits?.find((visit) => visit.status !== 'cancelled');

  async function bookFollowUp() {
    const serviceIds = note.services.map((service) => service.serviceId);
    const start = getInstant(day, getMinuteOfDay(note.at, business.timezone), business.timezone);
    const onRefusal = (refusal) => showToast(getRefusalMessage(refusal, business), { isError: true });
    const result =
      serviceIds.length > 0 && (await saveAppointment.run({ customerId, staffId, serviceIds, start }, { onRefusal }));
    // The form takes over when the note has no services or the time is not free.
    if (!result) openScreen('AppointmentForm', { customerId, staffId, day, serviceIds: serviceIds.join(',') || null });
  }

  return (
    <Row wrap justify="space-between">
      <ClinicalField label="Follow-up" text={formatDay(day, 'EEE d MMMM yyyy')} />
      {bookedVisit ? (
        <Button
          label={`Booked ${formatTime(bookedVisit.start, business.timezone)}`}
          icon="checkmark-circle"
          variant="link"
          onPress={() => openScreen('Appointment', { id: bookedVisit.id })}
        />
      ) : null}
      {visits && !bookedVisit ? (
        <Button
          label="Book follow-up"
          variant="secondary"
          isCompact
          isWrite
          isBusy={saveAppointment.isBusy}
          onPress={bookFollowUp}
        />
      ) : null}
    </Row>
  );
}
