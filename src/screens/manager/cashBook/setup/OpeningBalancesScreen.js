import QueryScreen from '../../../../components/frame/QueryScreen';
import useLiveQuery from '../../../../hooks/useLiveQuery';
import { OPENING_BALANCES_QUERY } from '../../../../services/queries/cashBook';
import { combineQueries } from '../../../../utils/combineQueries';
import OpeningBalancesForm from './OpeningBalancesForm';

export default function OpeningBalancesScreen() {
  // Combined, so that a missing document counts as loaded rather than as not found.
  const query = combineQueries({ recorded: useLiveQuery(OPENING_BALANCES_QUERY) });
  return (
    <QueryScreen title="Opening balances" isNarrow query={query}>
      {({ recorded }) => <OpeningBalancesForm recorded={recorded} />}
    </QueryScreen>
  );
}
