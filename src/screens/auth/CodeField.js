import { CODE_LIFETIME_MINUTES } from '@bluebell/functions/domain/auth/codeState';
import { useFormikContext } from 'formik';
import { StyleSheet, TextInput } from 'react-native';
import Field from '../../components/form/Field';
import typography from '../../constants/typography';
import { parseCodeText } from './codeText';

function DigitsInput({ style, ...inputProps }) {
  return <TextInput style={[style, styles.digits]} {...inputProps} />;
}

export default function CodeField(inputProps) {
  const { values, setFieldValue } = useFormikContext();
  // `maxLength` would cut a pasted code short before its spaces are removed.
  const changeCode = (text) => setFieldValue('code', parseCodeText(text, values.code));

  return (
    <Field
      name="code"
      label="Six-digit code"
      hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. Not there? Check your spam.`}
      InputComponent={DigitsInput}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onChange={changeCode}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  digits: { ...typography.title, letterSpacing: 10, textAlign: 'center' },
});
