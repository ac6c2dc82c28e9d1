import { hasRefund } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { isMoneyMethod } from '@bluebell/functions/domain/posting/accounts';
import { getRefundableQty } from '@bluebell/functions/domain/refunds/refundLines';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import CorrectPaymentMethodSheet from './CorrectPaymentMethodSheet';
import CorrectPerformerSheet from './CorrectPerformerSheet';
import VoidInvoiceSheet from './VoidInvoiceSheet';

export default function InvoiceCorrections({ invoice }) {
  const { openScreen } = useAppNavigation();
  const performerSheet = useDisclosure();
  const methodSheet = useDisclosure();
  const voidSheet = useDisclosure();
  const moneyPayments = [...invoice.payments, ...invoice.tipPayments].filter(({ method }) => isMoneyMethod(method));

  const actions = [
    invoice.lines.some((line) => getRefundableQty(line) > 0) && {
      title: 'Refund',
      caption: 'Take back chosen items with a credit note',
      icon: 'arrow-undo',
      hue: 'purple',
      onPress: () => openScreen('Refund', { id: invoice.id }),
    },
    invoice.lines.some((line) => line.refundedQty === 0) && {
      title: 'Change who did it',
      caption: 'Move the commission to the right person',
      icon: 'person',
      onPress: performerSheet.open,
    },
    moneyPayments.length > 0 && {
      title: 'Change payment method',
      caption: 'When cash was really card, or the reverse',
      icon: 'swap-horizontal',
      onPress: methodSheet.open,
    },
    !hasRefund(invoice) && {
      title: 'Void invoice',
      caption: 'Cancel the whole sale',
      icon: 'ban',
      hue: 'red',
      onPress: voidSheet.open,
    },
  ].filter(Boolean);
  if (actions.length === 0) return null;

  return (
    <>
      <ListCard title="Put something right">
        {actions.map((action) => (
          <ListRow key={action.title} isWrite {...action} />
        ))}
      </ListCard>
      {performerSheet.isOpen && <CorrectPerformerSheet invoice={invoice} onClose={performerSheet.close} />}
      {methodSheet.isOpen && (
        <CorrectPaymentMethodSheet invoiceId={invoice.id} moneyPayments={moneyPayments} onClose={methodSheet.close} />
      )}
      {voidSheet.isOpen && <VoidInvoiceSheet invoice={invoice} onClose={voidSheet.close} />}
    </>
  );
}
