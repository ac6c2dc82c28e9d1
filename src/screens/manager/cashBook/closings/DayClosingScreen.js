import QueryScreen from '../../../../components/frame/QueryScreen';
import Skeleton from '../../../../components/Skeleton';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import { buildDayClosingQuery } from '../../../../services/queries/cashBook';
import DayClosingDetail from './DayClosingDetail';

export default function DayClosingScreen({ id }) {
  const closingQuery = useLiveQuery(buildDayClosingQuery(id));
  return (
    <QueryScreen
      title="Day closing"
      isNarrow
      query={closingQuery}
      skeleton={<Skeleton blockHeights={[116, 180, 180]} rowCount={0} />}
    >
      {(closing) => <DayClosingDetail closing={closing} />}
    </QueryScreen>
  );
}
