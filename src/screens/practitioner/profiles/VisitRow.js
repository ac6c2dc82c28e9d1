import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import { formatNoteTitle } from '../../../utils/clinicalText';

/** An appointment or a note, by its customer, instant and services. */
export default function VisitRow({ customerId, at, services, badge, onPress }) {
  const { business, today } = useSalon();
  const customerName = useCustomerDirectory().getName(customerId);
  const timeText = formatRelativeDateTime(at, business.timezone, today);

  return (
    <ListRow
      avatarName={customerName}
      title={customerName}
      caption={joinCaption(timeText, formatNoteTitle(services))}
      badge={badge}
      onPress={onPress}
    />
  );
}
