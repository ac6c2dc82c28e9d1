import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useCommandQuery from '../../../hooks/useCommandQuery';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildCustomerQuery } from '../../../services/queries/customers';
import { combineQueries } from '../../../utils/combineQueries';
import ChartDetail from './ChartDetail';

export default function ChartScreen({ customerId }) {
  const chartQuery = useCommandQuery('getChart', { customerId });
  const query = combineQueries({ firstPage: chartQuery, customer: useLiveQuery(buildCustomerQuery(customerId)) });

  return (
    <QueryScreen title="Chart" isNarrow query={query} skeleton={<Skeleton blockHeights={[220, 260]} rowCount={0} />}>
      {({ customer, firstPage }) => (
        <ChartDetail customer={customer} firstPage={firstPage} onChanged={chartQuery.retry} />
      )}
    </QueryScreen>
  );
}
