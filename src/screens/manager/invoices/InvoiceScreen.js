import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildInvoiceQuery } from '../../../services/queries/invoices';
import InvoiceDetail from './InvoiceDetail';

export default function InvoiceScreen({ id }) {
  const invoiceQuery = useLiveQuery(buildInvoiceQuery(id));

  return (
    <QueryScreen title="Invoice" query={invoiceQuery} skeleton={<Skeleton blockHeights={[110, 52]} />}>
      {(invoice) => <InvoiceDetail invoice={invoice} />}
    </QueryScreen>
  );
}
