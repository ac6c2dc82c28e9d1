import { FormikProvider } from 'formik';
import Card from '../../components/Card';
import EmailInput from '../../components/form/EmailInput';
import Field from '../../components/form/Field';
import SubmitButton from '../../components/form/SubmitButton';
import useForm from '../../hooks/useForm';
import useIsWide from '../../hooks/useIsWide';
import { requestSignInCode } from '../../services/account';

export default function SignInEmailForm({ initialEmail, onCodeSent }) {
  const isWide = useIsWide();
  const form = useForm({
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestSignInCode(email);
      onCodeSent(email.trim());
    },
  });

  return (
    <FormikProvider value={form}>
      <Card>
        <Field
          name="email"
          label="E-mail"
          as={EmailInput}
          placeholder="name@example.com"
          autoComplete="email"
          enterKeyHint="send"
          autoFocus={isWide}
          onSubmitEditing={() => !form.isSubmitting && form.submitForm()}
        />
        <SubmitButton label="Send me a code" isWrite={false} />
      </Card>
    </FormikProvider>
  );
}
