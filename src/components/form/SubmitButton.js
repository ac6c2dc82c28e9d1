import { useFormikContext } from 'formik';
import { isEmpty } from 'remeda';
import { FORM_ERROR_KEY, getVisibleError } from '../../hooks/useForm';
import Button from '../Button';
import Notice from '../Notice';

function getFormMessage(form) {
  const hasErrors = (form.submitCount > 0 && !isEmpty(form.errors)) || form.status?.refusedValues === form.values;
  if (!hasErrors) return null;
  const hasSeveralFields = Object.keys(form.values).length > 1;
  return getVisibleError(form, FORM_ERROR_KEY) ?? (hasSeveralFields ? 'Check the fields marked in red.' : null);
}

/** The form's main button, under any error that belongs to no field. */
export default function SubmitButton(buttonProps) {
  const form = useFormikContext();
  const message = getFormMessage(form);
  return (
    <>
      {message ? <Notice hue="red" message={message} /> : null}
      <Button isWrite isBusy={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
}
