import { joinCaption } from '@bluebell/functions/domain/text';
import { formatTime } from '@bluebell/functions/domain/time/timeText';
import { sortBy } from 'remeda';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../constants/appointmentStatuses';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useIsWide from '../../../hooks/useIsWide';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';
import { formatServiceNames } from '../calendar/appointmentText';

const FRONT_DESK_ROW_COUNTS = { phone: 3, wide: 6 };

function isUpcoming({ status, end }, now) {
  return status === 'checked_in' || (['confirmed', 'requested'].includes(status) && end > now);
}

/**
 * The front desk sees the next few visits; a practitioner sees their next customer and their whole day.
 * `reminders` precede the whole day, which can fill several screens.
 */
export default function UpNext({ query, reminders }) {
  const { business, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const staff = useStaff();
  const now = useNow();
  const frontDeskRowCount = FRONT_DESK_ROW_COUNTS[useIsWide() ? 'wide' : 'phone'];
  const isFrontDesk = hasPermission('manageAllAppointments');

  function renderRow(appointment) {
    const customerName = getName(appointment.customerId);
    return (
      <ListRow
        key={appointment.id}
        avatarName={customerName}
        title={customerName}
        caption={joinCaption(
          formatTime(appointment.start, business.timezone),
          formatServiceNames(appointment.items),
          isFrontDesk && staff.byId[appointment.staffId]?.name,
        )}
        badge={APPOINTMENT_STATUS_DISPLAY[appointment.status]}
        onPress={() => openScreen('Appointment', { id: appointment.id })}
      />
    );
  }

  const appointments = sortBy(query.data ?? [], (appointment) => appointment.start);

  function renderUpcoming() {
    const upcoming = appointments.filter((appointment) => isUpcoming(appointment, now));
    return (
      <ListCard
        title={isFrontDesk ? 'Up next' : 'Your next customer'}
        action={{ label: 'Calendar', onPress: () => openScreen('Calendar') }}
      >
        {upcoming.slice(0, isFrontDesk ? frontDeskRowCount : 1).map(renderRow)}
        {upcoming.length === 0 && (
          <ListRow
            icon="calendar"
            title={appointments.length > 0 ? 'No more visits today' : 'No visits today'}
            caption="Book an appointment"
            isWrite
            onPress={() => openScreen('AppointmentForm')}
          />
        )}
      </ListCard>
    );
  }

  return (
    <>
      <QueryView query={query}>{renderUpcoming}</QueryView>
      {reminders}
      {!isFrontDesk && appointments.length > 0 && (
        <ListCard title="Today’s visits">{appointments.map(renderRow)}</ListCard>
      )}
    </>
  );
}
