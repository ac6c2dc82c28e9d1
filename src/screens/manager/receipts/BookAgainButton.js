import { isBookable } from '@bluebell/functions/domain/availability/performers';
import { unique } from 'remeda';
import Button from '../../../components/Button';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices, useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';

/** Opens a booking for the same customer, services and performer. Renders nothing when there is none to offer. */
export default function BookAgainButton({ invoice: { customerId, lines }, style }) {
  const { openScreen } = useAppNavigation();
  const { getEntry } = useCustomerDirectory();
  const services = useServices();
  const staff = useStaff();

  const bookableLines = lines.filter((line) => services.byId[line.refId]?.active);
  if (!getEntry(customerId) || bookableLines.length === 0) return null;

  const performer = staff.byId[bookableLines[0].performerId];
  const params = {
    customerId,
    serviceIds: unique(bookableLines.map((line) => line.refId)).join(','),
    staffId: performer && isBookable(performer) ? performer.id : null,
  };
  return (
    <Button
      label="Book again"
      icon="calendar"
      variant="secondary"
      isWrite
      onPress={() => openScreen('AppointmentForm', params)}
      style={style}
    />
  );
}
