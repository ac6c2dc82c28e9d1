import { buildDrawerEntriesQuery, summarizeDrawer } from '@bluebell/functions/domain/cashBook/closing';
import QueryScreen from '../../../../components/frame/QueryScreen';
import Skeleton from '../../../../components/Skeleton';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import useSalon from '../../../../hooks/useSalon';
import { BALANCES_QUERY, LAST_CLOSING_QUERY } from '../../../../services/queries/cashBook';
import { combineQueries } from '../../../../utils/combineQueries';
import CloseDayForm from './CloseDayForm';

export default function CloseDayScreen() {
  const { today } = useSalon();
  const drawerQuery = combineQueries({
    balances: useLiveQuery(BALANCES_QUERY),
    lastClosing: useLiveQuery(LAST_CLOSING_QUERY),
    todayEntries: useLiveQuery(buildDrawerEntriesQuery(today)),
  });

  return (
    <QueryScreen
      title="Close the day"
      isNarrow
      query={drawerQuery}
      skeleton={<Skeleton blockHeights={[180, 260]} rowCount={0} />}
    >
      {(facts) => <CloseDayForm drawer={summarizeDrawer(facts)} lastClosing={facts.lastClosing} />}
    </QueryScreen>
  );
}
