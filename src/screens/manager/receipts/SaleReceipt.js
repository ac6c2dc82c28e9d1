import { buildInvoiceReceipt } from '@bluebell/functions/domain/receipts/invoiceReceipt';
import { joinCaption } from '@bluebell/functions/domain/text';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import { SPACE } from '../../../constants/layout';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import InvoiceTotalCard from '../invoices/InvoiceTotalCard';
import BookAgainButton from './BookAgainButton';
import ReceiptView from './ReceiptView';
import useReceiptContext from './useReceiptContext';

export default function SaleReceipt({ invoice }) {
  const { formatMoney } = useSalon();
  const { goBack, openScreen } = useAppNavigation();
  const receiptContext = useReceiptContext(invoice.customerId);
  const receipt = buildInvoiceReceipt(invoice, receiptContext);
  const { id, customerId, change } = invoice;

  return (
    <Screen
      title="Receipt"
      subtitle={joinCaption(receipt.title, receiptContext.customerName)}
      actions={<IconButton icon="document-text" label="Open invoice" onPress={() => openScreen('Invoice', { id })} />}
      footer={
        <Row gap={SPACE.md} align="stretch">
          <BookAgainButton invoice={invoice} style={styles.button} />
          <Button label="Done" onPress={goBack} style={styles.button} />
        </Row>
      }
    >
      <ReceiptView receipt={receipt} source={{ kind: 'invoice', id, customerId }}>
        <InvoiceTotalCard invoice={invoice} />
        {change > 0 && <Notice hue="green" icon="cash" message={`Change: ${formatMoney(change)}`} />}
      </ReceiptView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
