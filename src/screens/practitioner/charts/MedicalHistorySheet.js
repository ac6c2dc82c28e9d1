import { saveChartSchema } from '@bluebell/functions/domain/clinical/schemas';
import { useState } from 'react';
import { pick, pickBy } from 'remeda';
import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import { CHART_FIELD_LABELS } from '../../../constants/clinicalLabels';
import useCommandForm from '../../../hooks/useCommandForm';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';

export default function MedicalHistorySheet({ customerId, chart, onSaved, onClose }) {
  const customerName = useCustomerDirectory().getName(customerId);
  const [initialValues] = useState(() => pick(chart, ['alert', ...Object.keys(CHART_FIELD_LABELS)]));
  const form = useCommandForm({
    command: 'saveChart',
    schema: saveChartSchema,
    initialValues,
    // Sends only the changed fields, so that it cannot revert another doctor's edit of a different field.
    toInput: (values) => ({ customerId, ...pickBy(values, (text, name) => text !== initialValues[name]) }),
    successMessage: 'Chart saved',
    onSaved() {
      onSaved();
      onClose();
    },
  });

  return (
    <FormSheet
      title="Medical history"
      subtitle={customerName}
      form={form}
      submit={{ label: 'Save chart' }}
      onClose={onClose}
    >
      <Field
        name="alert"
        label="Alert for all staff"
        placeholder="Allergy: latex"
        hint="Everyone sees this on the customer and their appointments. The rest is for doctors and the owner."
      />
      {Object.entries(CHART_FIELD_LABELS).map(([name, label]) => (
        <Field key={name} name={name} label={label} multiline />
      ))}
    </FormSheet>
  );
}
