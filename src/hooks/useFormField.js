import { getIn, useFormikContext } from 'formik';
import { getVisibleError } from './useForm';

/** Binds a controlled input to the enclosing form: `{ value, onChange, error }`. */
export default function useFormField(name) {
  const form = useFormikContext();
  return {
    value: getIn(form.values, name),
    onChange: (value) => form.setFieldValue(name, value),
    error: getVisibleError(form, name),
  };
}
