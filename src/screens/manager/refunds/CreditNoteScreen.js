import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { buildCreditNoteReceipt } from '@bluebell/functions/domain/receipts/creditNoteReceipt';
import QueryScreen from '../../../components/frame/QueryScreen';
import Screen from '../../../components/frame/Screen';
import IconButton from '../../../components/IconButton';
import MoneyCard from '../../../components/MoneyCard';
import Skeleton from '../../../components/Skeleton';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCreditNoteQuery } from '../../../services/queries/invoices';
import ReceiptView from '../receipts/ReceiptView';
import useReceiptContext from '../receipts/useReceiptContext';

export default function CreditNoteScreen({ id }) {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const creditNoteQuery = useLiveQuery(buildCreditNoteQuery(id));
  const receiptContext = useReceiptContext(creditNoteQuery.data?.customerId);

  function renderCreditNote(creditNote) {
    const { invoiceId, invoiceNumber, customerId, total } = creditNote;
    const receipt = buildCreditNoteReceipt(creditNote, receiptContext);
    const openInvoice = () => openScreen('Invoice', { id: invoiceId });
    return (
      <Screen
        title={receipt.title}
        subtitle={receiptContext.customerName}
        actions={<IconButton icon="document-text" label="Open invoice" onPress={openInvoice} />}
      >
        <ReceiptView receipt={receipt} source={{ kind: 'creditNote', id, customerId }}>
          <MoneyCard label="Refund" value={formatMoney(total)} caption={formatInvoiceTitle(invoiceNumber)} />
        </ReceiptView>
      </Screen>
    );
  }

  return (
    <QueryScreen title="Credit note" query={creditNoteQuery} skeleton={<Skeleton blockHeights={[110, 130]} />}>
      {renderCreditNote}
    </QueryScreen>
  );
}
