import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDateTime } from '@bluebell/functions/domain/time/timeText';
import { sortBy } from 'remeda';
import DividedRows from '../../../components/DividedRows';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/overlay/Sheet';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useDisclosure from '../../../hooks/useDisclosure';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildRecentUnbilledVisitsQuery } from '../../../services/queries/dashboard';
import { formatServiceNames } from './appointmentText';

/** Warns of recent visits, up to and including `toDay`, whose customer arrived and was never charged. */
export default function UnbilledVisitsNotice({ toDay }) {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const sheet = useDisclosure();
  const query = buildRecentUnbilledVisitsQuery({ today, toDay });
  const { data: visits = [] } = useLiveQuery(query);
  if (visits.length === 0) return null;

  function openVisit({ id }) {
    sheet.close();
    openScreen('Appointment', { id });
  }

  function renderVisit(visit) {
    const customerName = getName(visit.customerId);
    const startText = formatRelativeDateTime(visit.start, business.timezone, today);
    return (
      <ListRow
        key={visit.id}
        avatarName={customerName}
        title={customerName}
        caption={joinCaption(startText, formatServiceNames(visit.items))}
        onPress={() => openVisit(visit)}
      />
    );
  }

  if (visits.length === 1) {
    const [visit] = visits;
    return (
      <Notice
        icon="cart"
        message={`${getName(visit.customerId)}’s visit has not been checked out.`}
        action={{ label: 'See visit', onPress: () => openVisit(visit) }}
      />
    );
  }

  const countText = formatCount(visits.length, 'visit');
  return (
    <>
      <Notice
        icon="cart"
        message={`${visits.length < query.limit ? countText : `At least ${countText}`} have not been checked out.`}
        action={{ label: 'See visits', onPress: sheet.open }}
      />
      {sheet.isOpen && (
        <Sheet title="Not checked out" subtitle="They came, but have not been charged" onClose={sheet.close}>
          <DividedRows>{sortBy(visits, (visit) => visit.start).map(renderVisit)}</DividedRows>
        </Sheet>
      )}
    </>
  );
}
