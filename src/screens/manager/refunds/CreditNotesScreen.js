import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { formatCreditNoteTitle } from '@bluebell/functions/domain/receipts/creditNoteReceipt';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { CREDIT_NOTES_QUERY } from '../../../services/queries/invoices';

const EMPTY_STATE = {
  icon: 'arrow-undo',
  hue: 'purple',
  title: 'No credit notes yet',
  message: 'To give something back, open its invoice and choose Refund.',
};

export default function CreditNotesScreen() {
  const { today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const creditNotesQuery = usePagedQuery(CREDIT_NOTES_QUERY);

  function renderCreditNote({ id, number, invoiceNumber, customerId, day, total }) {
    return (
      <ListRow
        icon="arrow-undo"
        hue="purple"
        title={formatCreditNoteTitle(number)}
        caption={joinCaption(getName(customerId), formatRelativeDay(day, today))}
        value={formatMoney(total)}
        valueCaption={formatInvoiceTitle(invoiceNumber)}
        onPress={() => openScreen('CreditNote', { id })}
      />
    );
  }

  return (
    <Screen title="Credit notes" subtitle="Every refund, newest first" isScrollable={false}>
      <RecordList query={creditNotesQuery} renderRow={renderCreditNote} empty={EMPTY_STATE} />
    </Screen>
  );
}
