import { groupByFields } from '@bluebell/functions/domain/invoices/ledgerRecords';
import { correctPaymentMethodSchema } from '@bluebell/functions/domain/invoices/schemas';
import { sumAmounts } from '@bluebell/functions/domain/money/arithmetic';
import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { joinCaption } from '@bluebell/functions/domain/text';
import Field from '../../../components/form/Field';
import PickerInput from '../../../components/form/PickerInput';
import useSalon from '../../../hooks/useSalon';
import MethodCorrectionSheet from './MethodCorrectionSheet';
import { suggestOtherMethod } from './suggestOtherMethod';

/** `moneyPayments` are the invoice's cash, card and transfer payments at checkout, tips included. */
export default function CorrectPaymentMethodSheet({ invoiceId, moneyPayments, onClose }) {
  const { formatMoney } = useSalon();
  const recordedOptions = groupByFields(moneyPayments, ['method']).map((payments) => {
    const [{ method }] = payments;
    return { value: method, label: joinCaption(METHOD_LABELS[method], formatMoney(sumAmounts(payments))) };
  });
  const [{ method: fromMethod }] = moneyPayments;

  return (
    <MethodCorrectionSheet
      command="correctPaymentMethod"
      previewCommand="previewCorrectPaymentMethod"
      schema={correctPaymentMethodSchema}
      initialValues={{ id: invoiceId, fromMethod, toMethod: suggestOtherMethod(fromMethod) }}
      onClose={onClose}
    >
      <Field name="fromMethod" label="Recorded as" as={PickerInput} options={recordedOptions} />
    </MethodCorrectionSheet>
  );
}
