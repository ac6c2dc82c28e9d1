import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import Notice from '../../../components/Notice';
import PagedListCard from '../../../components/PagedListCard';
import Stack from '../../../components/Stack';
import useDisclosure from '../../../hooks/useDisclosure';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCashEntriesQuery } from '../../../services/queries/cashBook';
import CashEntryRow from './CashEntryRow';
import { addBalancesIfUnfiltered, countFilters, describeFilters, NO_ENTRY_FILTERS } from './entryFilters';
import EntryFilterSheet from './EntryFilterSheet';
import useEntryNames from './useEntryNames';

export default function CashEntryList({ selection, totals, onFiltersChange }) {
  const { today } = useSalon();
  const { getAuthorName } = useEntryNames();
  const filterSheet = useDisclosure();
  const { range, account, filters } = selection;
  const query = usePagedQuery(buildCashEntriesQuery(range, { account, ...filters }));
  const entries = query.data && addBalancesIfUnfiltered(query.data, selection, totals);
  const isFiltered = countFilters(filters) > 0;
  const isSingleDay = range.fromDay === range.toDay;

  const emptyState = isFiltered
    ? {
        icon: 'funnel',
        hue: 'grey',
        title: 'No entries match',
        message: 'Try other dates or fewer filters.',
        action: { label: 'Change filters', onPress: filterSheet.open },
      }
    : {
        icon: 'book',
        hue: 'green',
        title: 'No entries for these dates',
        message: 'Sales show here by themselves. Add expenses and other income with New entry.',
      };

  return (
    <Stack>
      {isFiltered && (
        <Notice
          hue="blue"
          icon="funnel"
          message={describeFilters(filters, getAuthorName(filters))}
          action={{ label: 'Clear', onPress: () => onFiltersChange(NO_ENTRY_FILTERS) }}
        />
      )}
      <PagedListCard
        query={{ ...query, data: entries }}
        title={isSingleDay ? formatRelativeDay(range.toDay, today) : 'Entries'}
        action={{ label: 'Filter', onPress: filterSheet.open }}
        renderRow={(entry) => <CashEntryRow entry={entry} showsDay={!isSingleDay} showsAccount={!account} />}
        empty={emptyState}
      />
      {filterSheet.isOpen && (
        <EntryFilterSheet
          filters={filters}
          dayTotals={totals?.dayTotals}
          onChange={onFiltersChange}
          onClose={filterSheet.close}
        />
      )}
    </Stack>
  );
}
