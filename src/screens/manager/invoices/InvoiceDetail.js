import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { listAmountSections } from '@bluebell/functions/domain/receipts/invoiceReceipt';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import ListCard from '../../../components/ListCard';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import InvoiceCorrections from '../corrections/InvoiceCorrections';
import ReceiptSections from '../receipts/ReceiptSections';
import CustomerLinkRow from './CustomerLinkRow';
import InvoiceCards from './InvoiceCards';
import InvoiceHistory from './InvoiceHistory';
import InvoiceLines from './InvoiceLines';
import InvoiceTotalCard from './InvoiceTotalCard';

export default function InvoiceDetail({ invoice }) {
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const { id, customerId } = invoice;
  const hasDebt = invoice.debt > 0;

  return (
    <Screen
      title={formatInvoiceTitle(invoice.number)}
      subtitle={joinCaption(formatDateTime(invoice.createdAt, business.timezone), staff.byId[invoice.staffId]?.name)}
    >
      <Grid>
        <Stack>
          <InvoiceTotalCard invoice={invoice} />
          <ButtonRow>
            {hasDebt && (
              <Button label="Collect debt" isWrite onPress={() => openScreen('CollectDebt', { customerId })} />
            )}
            <Button
              label="Receipt"
              icon="receipt"
              variant={hasDebt ? 'secondary' : 'primary'}
              onPress={() => openScreen('Receipt', { id })}
            />
          </ButtonRow>
          {customerId ? (
            <ListCard>
              <CustomerLinkRow customerId={customerId} />
            </ListCard>
          ) : null}
          {invoice.lines.length > 0 && <InvoiceLines lines={invoice.lines} />}
          <Card>
            <ReceiptSections sections={listAmountSections(invoice, business)} />
          </Card>
        </Stack>
        <Stack>
          {invoice.cardsAfter.length > 0 && <InvoiceCards cards={invoice.cardsAfter} />}
          <InvoiceHistory invoice={invoice} />
          {invoice.status !== 'void' && <InvoiceCorrections invoice={invoice} />}
        </Stack>
      </Grid>
    </Screen>
  );
}
