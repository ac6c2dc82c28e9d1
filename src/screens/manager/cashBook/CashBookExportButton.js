import { buildStatement, listAccounts } from '@bluebell/functions/domain/cashBook/statement';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import ExportButton from '../../../components/ExportButton';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useFetchers from '../../../hooks/useFetchers';
import useSalon from '../../../hooks/useSalon';
import { buildCashEntriesQuery } from '../../../services/queries/cashBook';
import { createCashBookCsv } from '../../../utils/documents/cashBookCsv';
import { createCashBookDocument } from '../../../utils/documents/cashBookDocument';
import { formatEntryTitle } from './entryDisplay';
import { addBalancesIfUnfiltered, describeFilters } from './entryFilters';
import useEntryNames from './useEntryNames';

/** Exports what the screen shows: its range, account and filters. */
export default function CashBookExportButton({ selection, totals }) {
  const { business } = useSalon();
  const { fetchAllPages } = useFetchers();
  const { getPartyName, getAuthorName } = useEntryNames();
  const { range, account, filters } = selection;
  const subtitle = joinCaption(
    formatDayRange(range),
    ACCOUNT_LABELS[account] ?? 'All accounts',
    describeFilters(filters, getAuthorName(filters)),
  );

  async function fetchCashBook() {
    const storedEntries = await fetchAllPages(buildCashEntriesQuery(range, { account, ...filters }));
    const entries = addBalancesIfUnfiltered(storedEntries, selection, totals)
      .map((entry) => ({
        ...entry,
        title: formatEntryTitle(entry),
        partyName: getPartyName(entry),
        authorName: getAuthorName(entry),
      }))
      .reverse();
    const statements = listAccounts(account).map((name) => ({ account: name, ...buildStatement(totals, name) }));
    return { business, range, subtitle, statements, entries };
  }

  return (
    <ExportButton
      subtitle={subtitle}
      isReady={Boolean(totals)}
      createPdf={async () => createCashBookDocument(await fetchCashBook())}
      createCsv={async () => createCashBookCsv(await fetchCashBook())}
    />
  );
}
