import { sumCashFlow } from '@bluebell/functions/domain/cashBook/statement';
import { ACCOUNTS } from '@bluebell/functions/domain/posting/accounts';
import useAsyncResult from '../../../hooks/useAsyncResult';
import useFetchers from '../../../hooks/useFetchers';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { BALANCES_QUERY, buildCumulativeTotalQuery } from '../../../services/queries/cashBook';
import { buildDayTotalsQuery } from '../../../services/queries/ledgers';
import { combineQueries } from '../../../utils/combineQueries';

/**
 * A query for the `dayTotals` of `range` and the `balances` at its end. A range that reaches today ends at the
 * live balances; an earlier one ends at an aggregate of the day totals.
 */
export default function useCashTotals(range) {
  const { today } = useSalon();
  const { fetchQuery } = useFetchers();
  const isPast = range.toDay < today;
  const dayTotals = useLiveQuery(buildDayTotalsQuery(range));
  const liveBalances = useLiveQuery(!isPast && BALANCES_QUERY);

  async function fetchTotal(field) {
    return (await fetchQuery(buildCumulativeTotalQuery(field, range.toDay)))[field];
  }

  async function fetchBalanceEntry(account) {
    const [moneyIn, moneyOut] = await Promise.all(
      [`accounts.${account}.in`, `accounts.${account}.out`].map(fetchTotal),
    );
    return [account, moneyIn - moneyOut];
  }

  // The key includes the range's cash flow, so that an entry back-dated at another desk reloads the aggregate.
  const requestKey = isPast && dayTotals.data ? JSON.stringify([range, sumCashFlow(dayTotals.data, null)]) : null;
  const pastBalances = useAsyncResult(requestKey, async () => ({
    accounts: Object.fromEntries(await Promise.all(ACCOUNTS.map(fetchBalanceEntry))),
  }));

  return combineQueries({ dayTotals, balances: isPast ? pastBalances : liveBalances });
}
