import { formatDay, formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import PeriodChips from '../../../components/PeriodChips';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import Stack from '../../../components/Stack';
import useIsWide from '../../../hooks/useIsWide';
import usePeriod from '../../../hooks/usePeriod';
import AccountStatement from './AccountStatement';
import CashBookActions from './CashBookActions';
import CashBookExportButton from './CashBookExportButton';
import CashBookMenuButton from './CashBookMenuButton';
import CashEntryList from './CashEntryList';
import CashFlowCard from './CashFlowCard';
import DueEntriesCard from './DueEntriesCard';
import { ACCOUNT_OPTIONS } from './entryDisplay';
import { countFilters, NO_ENTRY_FILTERS } from './entryFilters';
import useCashTotals from './useCashTotals';

const ACCOUNT_CHIPS = [...ACCOUNT_OPTIONS, { value: null, label: 'All' }];

/** Reports opens this screen with a range and a `category` or `countsAs`, which span all accounts. */
export default function CashBookScreen({ fromDay, toDay, category = null, countsAs = null }) {
  const isWide = useIsWide();
  const period = usePeriod('today', { fromDay, toDay });
  const [filters, setFilters] = useState({ ...NO_ENTRY_FILTERS, category, countsAs });
  const [account, setAccount] = useState(countFilters(filters) > 0 ? null : 'drawer');
  const { range } = period;
  const totalsQuery = useCashTotals(range);
  const isSingleDay = range.fromDay === range.toDay;
  const selection = { range, account, filters };

  return (
    <Screen
      title="Cash book"
      subtitle={isSingleDay ? formatDay(range.toDay, 'EEEE d MMMM yyyy') : formatDayRange(range)}
      actions={
        <>
          <CashBookExportButton selection={selection} totals={totalsQuery.data} />
          <CashBookMenuButton />
        </>
      }
    >
      <Grid>
        <ChipGroup label="Account" options={ACCOUNT_CHIPS} value={account} onChange={setAccount} isScrollable />
        <PeriodChips period={period} />
        <Stack>
          <QueryView query={totalsQuery} skeleton={<Skeleton blockHeights={[116, 70]} rowCount={0} />}>
            {(totals) => <AccountStatement totals={totals} account={account} range={range} />}
          </QueryView>
          <CashBookActions account={account} />
          <DueEntriesCard />
          {(isWide || !isSingleDay) && <CashFlowCard account={account} range={range} />}
        </Stack>
        <CashEntryList selection={selection} totals={totalsQuery.data} onFiltersChange={setFilters} />
      </Grid>
    </Screen>
  );
}
