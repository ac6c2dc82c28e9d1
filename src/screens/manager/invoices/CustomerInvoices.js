import { buildInvoicesQuery } from '@bluebell/functions/domain/invoices/invoiceQuery';
import PagedListCard from '../../../components/PagedListCard';
import usePagedQuery from '../../../hooks/usePagedQuery';
import InvoiceRow from './InvoiceRow';

const PAGE_SIZE = 15;

export default function CustomerInvoices({ customerId }) {
  const invoicesQuery = usePagedQuery(buildInvoicesQuery({ customerId }), PAGE_SIZE);

  return (
    <PagedListCard
      query={invoicesQuery}
      renderRow={(invoice) => <InvoiceRow invoice={invoice} />}
      empty={{ icon: 'receipt', title: 'No invoices yet', message: 'What they buy will show here.' }}
    />
  );
}
