import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay, formatTime } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import { formatServiceNames } from '../../common/calendar/appointmentText';

/** An appointment by customer, time and services. `rowProps` go to the ListRow. */
export default function VisitRow({ appointment, ...rowProps }) {
  const { business, today } = useSalon();
  const customerName = useCustomerDirectory().getName(appointment.customerId);
  const startText = `${formatRelativeDay(appointment.day, today)} ${formatTime(appointment.start, business.timezone)}`;

  return (
    <ListRow
      avatarName={customerName}
      title={customerName}
      caption={joinCaption(startText, formatServiceNames(appointment.items))}
      {...rowProps}
    />
  );
}
