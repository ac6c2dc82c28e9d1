import { formatInvoiceTitle } from '@bluebell/functions/domain/invoices/invoiceRecord';
import { refundInvoiceSchema } from '@bluebell/functions/domain/invoices/schemas';
import { getRefundableQty } from '@bluebell/functions/domain/refunds/refundLines';
import { joinCaption } from '@bluebell/functions/domain/text';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import Labeled from '../../../components/form/Labeled';
import PickerInput from '../../../components/form/PickerInput';
import Grid from '../../../components/Grid';
import ListCard from '../../../components/ListCard';
import { MONEY_METHOD_OPTIONS } from '../../../constants/moneyLabels';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import { getVisibleError } from '../../../hooks/useForm';
import useSalon from '../../../hooks/useSalon';
import CorrectionPreview from '../corrections/CorrectionPreview';
import useCorrectionForm from '../corrections/useCorrectionForm';
import RefundLineField from './RefundLineField';

const METHOD_OPTIONS = [{ value: null, label: 'The way it was paid' }, ...MONEY_METHOD_OPTIONS];

function createInitialValues({ id, lines }, cardId) {
  const toLineValues = (line, index) => {
    const isPreselected = lines.length === 1 || line.issuedCardIds.includes(cardId);
    return { index, qty: isPreselected ? Math.min(1, getRefundableQty(line)) : 0, restock: line.kind === 'product' };
  };
  return { id, cardId, lines: lines.map(toLineValues), method: null, reason: '' };
}

export default function RefundForm({ invoice, cardId }) {
  const { formatMoney } = useSalon();
  const { replaceScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const { form, previewQuery, isSubmitDisabled } = useCorrectionForm({
    command: 'refundInvoice',
    previewCommand: 'previewRefundInvoice',
    schema: refundInvoiceSchema,
    initialValues: createInitialValues(invoice, cardId),
    toInput: (values) => ({ ...values, lines: values.lines.filter((line) => line.qty > 0) }),
    successMessage: 'Refund recorded',
    onSaved: ({ id }) => replaceScreen('CreditNote', { id }),
  });
  const creditNote = previewQuery.data?.creditNote;

  return (
    <FormScreen
      title="Refund"
      subtitle={joinCaption(formatInvoiceTitle(invoice.number), getName(invoice.customerId))}
      form={form}
      submit={{
        label: joinCaption('Issue credit note', creditNote && formatMoney(creditNote.total)),
        disabled: isSubmitDisabled,
      }}
    >
      <Labeled error={getVisibleError(form, 'lines')}>
        <ListCard title="What comes back?">
          {invoice.lines.map((line, index) => (
            <RefundLineField key={index} name={`lines.${index}`} line={line} />
          ))}
        </ListCard>
      </Labeled>
      <CorrectionPreview query={previewQuery} />
      <Card>
        <Grid>
          <Field name="reason" label="Reason" placeholder="Printed on the credit note" />
          <Field
            name="method"
            label="Give money back by"
            hint="Sessions and prepaid balance always go back on their card."
            as={PickerInput}
            options={METHOD_OPTIONS}
          />
        </Grid>
      </Card>
    </FormScreen>
  );
}
