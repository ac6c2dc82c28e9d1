import { correctPerformerSchema } from '@bluebell/functions/domain/invoices/schemas';
import { joinCaption } from '@bluebell/functions/domain/text';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import SelectInput from '../../../components/form/SelectInput';
import { useStaff } from '../../../hooks/useCatalog';
import { toRecordOptions } from '../../../utils/options';
import CorrectionPreview from './CorrectionPreview';
import useCorrectionForm from './useCorrectionForm';

export default function CorrectPerformerSheet({ invoice, onClose }) {
  const staff = useStaff();
  const lineOptions = invoice.lines
    .map((line, index) => ({ value: index, label: joinCaption(line.name, staff.byId[line.performerId]?.name) }))
    .filter(({ value: index }) => invoice.lines[index].refundedQty === 0);

  const { form, previewQuery, isSubmitDisabled } = useCorrectionForm({
    command: 'correctPerformer',
    previewCommand: 'previewCorrectPerformer',
    schema: correctPerformerSchema,
    initialValues: { id: invoice.id, index: lineOptions[0]?.value, performerId: null, reason: 'Wrong person chosen' },
    successMessage: 'Invoice corrected',
    onSaved: onClose,
  });
  const otherStaff = staff.active.filter(({ id }) => id !== invoice.lines[form.values.index].performerId);

  return (
    <FormSheet
      title="Change who did it"
      form={form}
      submit={{ label: 'Save correction', disabled: isSubmitDisabled }}
      onClose={onClose}
    >
      <Field name="index" label="Item" as={SelectInput} options={lineOptions} />
      <Field name="performerId" label="Really done or sold by" as={SelectInput} options={toRecordOptions(otherStaff)} />
      <CorrectionPreview query={previewQuery} />
      <Field name="reason" label="Reason" />
    </FormSheet>
  );
}
