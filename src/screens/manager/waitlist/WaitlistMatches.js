import { formatPhone } from '@bluebell/functions/domain/phone';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatTime } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices, useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import { formatServiceNames } from '../../common/calendar/appointmentText';

/** The waiting customers in `matches`, each with the time that suits them and a button that books it. */
export default function WaitlistMatches({ title, matches }) {
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getEntry, getName } = useCustomerDirectory();
  const staff = useStaff();
  const services = useServices();
  if (matches.length === 0) return null;

  function renderMatch({ entry, start, staffId }) {
    const { id, customerId, serviceIds } = entry;
    const name = getName(customerId);
    const params = { customerId, staffId, serviceIds: serviceIds.join(','), start: String(start), waitlistEntryId: id };
    return (
      <ListRow
        key={id}
        avatarName={name}
        title={name}
        caption={joinCaption(
          `${formatTime(start, business.timezone)} with ${staff.byId[staffId].name}`,
          formatServiceNames(serviceIds.map((serviceId) => services.byId[serviceId])),
          formatPhone(getEntry(customerId)?.phone, business.country),
        )}
        trailing={
          <Button
            label="Book"
            aria-label={`Book ${name}`}
            variant="secondary"
            isCompact
            isWrite
            onPress={() => openScreen('AppointmentForm', params)}
          />
        }
      />
    );
  }

  return <ListCard title={title}>{matches.map(renderMatch)}</ListCard>;
}
