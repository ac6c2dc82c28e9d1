import { formatCount } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import { useStaff } from '../../../hooks/useCatalog';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildChartAccessQuery } from '../../../services/queries/clinical';

const ACTION_BY_PURPOSE = {
  view: 'Opened the chart of',
  export: 'Exported the chart of',
  note: 'Opened a visit note of',
  register: 'Opened their treatment register, with notes on',
};
const NO_ACCESS_STATE = {
  icon: 'eye',
  hue: 'purple',
  title: 'No chart has been opened',
  message: 'Each time someone opens or exports a chart, it shows here.',
};

/** Lists the reads of one customer's chart, or of all charts without `customerId`. */
export default function ChartAccessLogScreen({ customerId }) {
  const { business } = useSalon();
  const staff = useStaff();
  const directory = useCustomerDirectory();
  const logQuery = usePagedQuery(buildChartAccessQuery(customerId));

  function renderEntry({ staffId, customerIds, purpose, at }) {
    const readerName = staff.byId[staffId]?.name;
    const customersText =
      customerIds.length === 1 ? directory.getName(customerIds[0]) : formatCount(customerIds.length, 'customer');
    return (
      <ListRow
        avatarName={readerName}
        title={readerName}
        caption={`${ACTION_BY_PURPOSE[purpose]} ${customersText}\n${formatDateTime(at, business.timezone)}`}
      />
    );
  }

  return (
    <Screen
      title="Chart access"
      subtitle={customerId ? directory.getName(customerId) : 'All customers'}
      isScrollable={false}
      isNarrow
    >
      <RecordList query={logQuery} renderRow={renderEntry} empty={NO_ACCESS_STATE} />
    </Screen>
  );
}
