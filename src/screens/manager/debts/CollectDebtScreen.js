import { buildOpenInvoicesQuery } from '@bluebell/functions/domain/debts/openInvoices';
import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import useLiveQuery from '../../../hooks/useLiveQuery';
import CollectDebtForm from './CollectDebtForm';

export default function CollectDebtScreen({ customerId }) {
  const openInvoicesQuery = useLiveQuery(buildOpenInvoicesQuery(customerId));

  return (
    <QueryScreen
      title="Collect debt"
      isNarrow
      query={openInvoicesQuery}
      skeleton={<Skeleton blockHeights={[110]} rowCount={2} />}
    >
      {(openInvoices) => <CollectDebtForm customerId={customerId} openInvoices={openInvoices} />}
    </QueryScreen>
  );
}
