import QueryScreen from '../../../components/frame/QueryScreen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildInvoiceQuery } from '../../../services/queries/invoices';
import RefundForm from './RefundForm';

/** `cardId` preselects the line that sold that card. */
export default function RefundScreen({ id, cardId }) {
  const invoiceQuery = useLiveQuery(buildInvoiceQuery(id));

  return (
    <QueryScreen title="Refund" isNarrow query={invoiceQuery}>
      {(invoice) => <RefundForm invoice={invoice} cardId={cardId} />}
    </QueryScreen>
  );
}
