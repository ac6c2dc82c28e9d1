import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import QueryView from '../../../components/QueryView';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildInvoiceRecordsQuery } from '../../../services/queries/invoices';
import { combineQueries } from '../../../utils/combineQueries';
import { listInvoiceEvents } from './invoiceEvents';

export default function InvoiceHistory({ invoice }) {
  const { business, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const invoiceId = invoice.id;
  const recordsQuery = combineQueries({
    creditNotes: useLiveQuery(buildInvoiceRecordsQuery('creditNotes', { invoiceId })),
    debtMoves: useLiveQuery(buildInvoiceRecordsQuery('debtMoves', { invoiceId })),
    correctedPayments: useLiveQuery(buildInvoiceRecordsQuery('payments', { invoiceId, event: 'correction' })),
    correctedRevenue: useLiveQuery(buildInvoiceRecordsQuery('revenueEntries', { invoiceId, event: 'correction' })),
  });

  function renderEvent({ at, byStaffId, note, title, icon, hue, amount, route }, index) {
    return (
      <ListRow
        key={index}
        icon={icon}
        hue={hue}
        title={title}
        caption={joinCaption(formatDateTime(at, business.timezone), staff.byId[byStaffId]?.name, note)}
        value={amount !== undefined && formatMoney(amount)}
        onPress={route && (() => openScreen(route.name, route.params))}
      />
    );
  }

  function renderEvents(records) {
    const events = listInvoiceEvents(invoice, records);
    return events.length > 0 && <ListCard title="Since the sale">{events.map(renderEvent)}</ListCard>;
  }

  return (
    <QueryView query={recordsQuery} skeleton={null}>
      {renderEvents}
    </QueryView>
  );
}
