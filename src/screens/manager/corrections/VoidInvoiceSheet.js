import { idWithReasonSchema } from '@bluebell/functions/domain/fieldSchemas';
import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import CorrectionPreview from './CorrectionPreview';
import useCorrectionForm from './useCorrectionForm';

export default function VoidInvoiceSheet({ invoice, onClose }) {
  const { form, previewQuery, isSubmitDisabled } = useCorrectionForm({
    command: 'voidInvoice',
    previewCommand: 'previewVoidInvoice',
    schema: idWithReasonSchema,
    initialValues: { id: invoice.id, reason: '' },
    successMessage: 'Invoice voided',
    onSaved: onClose,
  });
  const consequences = [
    invoice.voucherCode && `Voucher ${invoice.voucherCode} gets its use back.`,
    invoice.appointmentIds.length > 0 && 'The visit can be checked out again.',
    'A void cannot be undone.',
  ];

  return (
    <FormSheet
      title={`Void ${formatInvoiceTitle(invoice.number).toLowerCase()}?`}
      subtitle={consequences.filter(Boolean).join(' ')}
      form={form}
      submit={{ label: 'Void it', variant: 'danger', disabled: isSubmitDisabled }}
      onClose={onClose}
    >
      <CorrectionPreview query={previewQuery} />
      <Field name="reason" label="Reason" placeholder="Rung up twice, wrong customer…" />
    </FormSheet>
  );
}
