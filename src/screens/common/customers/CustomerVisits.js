import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import PagedListCard from '../../../components/PagedListCard';
import { APPOINTMENT_STATUS_DISPLAY } from '../../../constants/appointmentStatuses';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices, useStaff } from '../../../hooks/useCatalog';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerVisitsQuery } from '../../../services/queries/customers';
import { getServiceSymbol } from '../../../utils/catalogDisplay';
import { formatServiceNames } from '../calendar/appointmentText';

const PAGE_SIZE = 15;
const UNBILLED_BADGE = { label: 'To check out', hue: 'orange' };

export default function CustomerVisits({ customerId }) {
  const { business, member, today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const services = useServices();
  const staffId = hasPermission('manageAllAppointments') ? null : member.id;
  const visitsQuery = usePagedQuery(buildCustomerVisitsQuery({ customerId, staffId }), PAGE_SIZE);

  function renderVisit(appointment) {
    const startText = formatRelativeDateTime(appointment.start, business.timezone, today);
    const isBillable = hasPermission('manageSales') && appointment.status === 'completed' && !appointment.invoiceId;
    return (
      <ListRow
        {...getServiceSymbol(services.byId[appointment.serviceIds[0]])}
        title={formatServiceNames(appointment.items)}
        caption={joinCaption(startText, staff.byId[appointment.staffId]?.name)}
        badge={isBillable ? UNBILLED_BADGE : APPOINTMENT_STATUS_DISPLAY[appointment.status]}
        onPress={() => openScreen('Appointment', { id: appointment.id })}
      />
    );
  }

  const message = staffId ? 'Their appointments with you will show here.' : 'Their appointments will show here.';
  return (
    <PagedListCard
      query={visitsQuery}
      renderRow={renderVisit}
      empty={{ icon: 'calendar', title: 'No visits yet', message }}
    />
  );
}
