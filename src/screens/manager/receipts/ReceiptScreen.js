import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildInvoiceQuery } from '../../../services/queries/invoices';
import SaleReceipt from './SaleReceipt';

export default function ReceiptScreen({ id }) {
  const invoiceQuery = useLiveQuery(buildInvoiceQuery(id));

  return (
    <QueryScreen title="Receipt" query={invoiceQuery} skeleton={<Skeleton blockHeights={[110, 130]} />}>
      {(invoice) => <SaleReceipt invoice={invoice} />}
    </QueryScreen>
  );
}
