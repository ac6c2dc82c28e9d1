import useFormField from '../../hooks/useFormField';
import Labeled from './Labeled';
import TextBox from './TextBox';

/**
 * Binds the input `as` to the form value `name`. Any component that takes `{ label, value, onChange, error }`
 * will do; the remaining props go to it.
 */
export default function Field({ name, label, hint, as: Input = TextBox, style, ...inputProps }) {
  const field = useFormField(name);
  return (
    <Labeled label={label} hint={hint} error={field.error} style={style}>
      <Input label={label} {...field} {...inputProps} />
    </Labeled>
  );
}
