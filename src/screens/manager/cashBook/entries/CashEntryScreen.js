import { getReversalId } from '@bluebell/functions/domain/cashBook/correction';
import QueryScreen from '../../../../components/frame/QueryScreen';
import Skeleton from '../../../../components/Skeleton';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import { buildCashEntryQuery } from '../../../../services/queries/cashBook';
import CashEntryDetail from './CashEntryDetail';

export default function CashEntryScreen({ id }) {
  const entryQuery = useLiveQuery(buildCashEntryQuery(id));
  const { data: reversal } = useLiveQuery(buildCashEntryQuery(getReversalId(id)));
  return (
    <QueryScreen
      title="Cash entry"
      isNarrow
      query={entryQuery}
      skeleton={<Skeleton blockHeights={[116, 200]} rowCount={0} />}
    >
      {(entry) => <CashEntryDetail entry={entry} reversal={reversal} />}
    </QueryScreen>
  );
}
