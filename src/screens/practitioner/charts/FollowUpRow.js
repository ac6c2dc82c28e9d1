import { findFollowUpVisit, getFollowUpRange } from '@bluebell/functions/domain/clinical/followUp';
import { formatDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import { getInstant, getMinuteOfDay } from '@bluebell/functions/domain/time/zonedTime';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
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

  const { timezone } = business;
  const { customerId, authorStaffId: staffId } = note;
  const day = note.content.followUpDay;
  const canManageVisits = staffId === member.id || hasPermission('manageAllAppointments');
  const { data: visits } = useLiveQuery(
    canManageVisits && buildFollowUpVisitsQuery({ customerId, staffId, ...getFollowUpRange(note), timezone }),
  );
  const bookedVisit = visits && findFollowUpVisit(visits, day);
  const isBookable = Boolean(visits) && !bookedVisit && day >= today;

  const serviceIds = note.services.map((service) => service.serviceId);
  const openBookingForm = (params) =>
    openScreen('AppointmentForm', { customerId, staffId, day, followUp: 'true', ...params });

  async function bookFollowUp() {
    const start = getInstant(day, getMinuteOfDay(note.at, timezone), timezone);
    const onRefusal = (refusal) => showToast(getRefusalMessage(refusal, business), { isError: true });
    const result =
      serviceIds.length > 0 && (await saveAppointment.run({ customerId, staffId, serviceIds, start }, { onRefusal }));
    // The form takes over when the note has no services or the time is not free.
    if (!result) openBookingForm({ serviceIds: serviceIds.join(',') || null });
  }

  function formatBooking(visit) {
    const timeText = formatTime(visit.start, timezone);
    return visit.day === day ? `Booked ${timeText}` : `Booked ${formatDay(visit.day, 'EEE d MMM')}, ${timeText}`;
  }

  return (
    <Stack gap={SPACE.sm}>
      <Row wrap justify="space-between">
        <ClinicalField label="Follow-up" text={formatDay(day, 'EEE d MMMM yyyy')} />
        {bookedVisit ? (
          <Button
            label={formatBooking(bookedVisit)}
            icon="checkmark-circle"
            variant="link"
            onPress={() => openScreen('Appointment', { id: bookedVisit.id })}
          />
        ) : null}
      </Row>
      {isBookable && (
        <Row wrap gap={SPACE.md}>
          <Button
            label="Book follow-up"
            variant="secondary"
            isCompact
            isWrite
            isBusy={saveAppointment.isBusy}
            onPress={bookFollowUp}
          />
          {serviceIds.length > 0 && (
            <Button label="For another service" variant="link" isWrite onPress={() => openBookingForm()} />
          )}
        </Row>
      )}
    </Stack>
  );
}
