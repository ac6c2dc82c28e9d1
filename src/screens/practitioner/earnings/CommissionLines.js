import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import { capitalize } from 'remeda';
import ListRow from '../../../components/ListRow';
import PagedListCard from '../../../components/PagedListCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCommissionsQuery } from '../../../services/queries/team';

const EMPTY_STATE_BY_PURPOSE = {
  commission: { icon: 'trending-up', title: 'No commission yet', message: 'It is earned when a sale is checked out.' },
  tip: { icon: 'heart', title: 'No tips yet', message: 'Tips taken at the till show here.' },
};

/** The invoice lines behind a commission or tips figure. `filter` holds the options of `buildCommissionsQuery`. */
export default function CommissionLines({ filter, pageSize, isInSheet }) {
  const { business, today, formatMoney, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const query = usePagedQuery(buildCommissionsQuery({ ...filter, timezone: business.timezone }), pageSize);
  const emptyState = { ...EMPTY_STATE_BY_PURPOSE[filter.purpose], hue: 'green' };

  function renderLine({ name, amount, day, event, refLabel, invoiceId }) {
    return (
      <ListRow
        icon={amount < 0 ? 'arrow-undo' : emptyState.icon}
        hue={amount < 0 ? 'red' : 'green'}
        title={name}
        caption={joinCaption(formatRelativeDay(day, today), refLabel, event !== 'sale' && capitalize(event))}
        value={formatMoney(amount)}
        valueColor={amount < 0 ? 'danger' : 'text'}
        onPress={hasPermission('manageSales') ? () => openScreen('Invoice', { id: invoiceId }) : undefined}
      />
    );
  }

  return <PagedListCard query={query} renderRow={renderLine} empty={emptyState} isInSheet={isInSheet} />;
}
