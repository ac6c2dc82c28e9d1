import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@bluebell/functions/domain/auth/codeState';
import { useFormikContext } from 'formik';
import Field from '../../components/form/Field';

export default function CodeField(inputProps) {
  const { setFieldValue } = useFormikContext();
  // `maxLength` would cut a pasted code short before its spaces are removed.
  const changeCode = (text) => setFieldValue('code', text.replace(/\D/g, '').slice(0, CODE_LENGTH));

  return (
    <Field
      name="code"
      label="Six-digit code"
      hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. Not there? Check your spam.`}
      icon="keypad"
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onChange={changeCode}
      {...inputProps}
    />
  );
}
