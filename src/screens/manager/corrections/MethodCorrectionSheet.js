import Field from '../../../components/form/Field';
import FormSheet from '../../../components/form/FormSheet';
import PickerInput from '../../../components/form/PickerInput';
import { MONEY_METHOD_OPTIONS } from '../../../constants/moneyLabels';
import CorrectionPreview from './CorrectionPreview';
import useCorrectionForm from './useCorrectionForm';

/** The form that a checkout payment and a debt collection share. `children` are any fields before `toMethod`. */
export default function MethodCorrectionSheet({ initialValues, onClose, children, ...formOptions }) {
  const { form, previewQuery, isSubmitDisabled } = useCorrectionForm({
    ...formOptions,
    initialValues: { ...initialValues, reason: 'Wrong method chosen' },
    successMessage: 'Payment method changed',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title="Change payment method"
      form={form}
      submit={{ label: 'Save correction', disabled: isSubmitDisabled }}
      onClose={onClose}
    >
      {children}
      <Field name="toMethod" label="Really paid by" as={PickerInput} options={MONEY_METHOD_OPTIONS} />
      <CorrectionPreview query={previewQuery} />
      <Field name="reason" label="Reason" />
    </FormSheet>
  );
}
