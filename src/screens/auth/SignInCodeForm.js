import { CODE_LENGTH } from '@bluebell/functions/domain/auth/codeState';
import { FormikProvider } from 'formik';
import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import SubmitButton from '../../components/form/SubmitButton';
import useForm from '../../hooks/useForm';
import { requestSignInCode, verifySignInCode } from '../../services/account';
import { signInWithToken } from '../../services/authSession';
import CodeField from './CodeField';
import ResendCodeButton from './ResendCodeButton';

export default function SignInCodeForm({ email, onBack }) {
  // A code works once, so its result is kept for a retry in case the connection fails between the two calls.
  const verificationRef = useRef(null);
  const form = useForm({
    initialValues: { code: '' },
    async onSubmit({ code }) {
      verificationRef.current ??= await verifySignInCode({ email, code });
      await signInWithToken(verificationRef.current.token);
    },
  });

  const { values, submitForm } = form;
  useEffect(() => {
    if (values.code.length === CODE_LENGTH) submitForm();
  }, [submitForm, values.code]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <FormikProvider value={form}>
      <Card>
        <CodeField enterKeyHint="go" onSubmitEditing={() => !form.isSubmitting && form.submitForm()} />
        <SubmitButton label="Sign in" isWrite={false} />
      </Card>
      <ButtonRow>
        <ResendCodeButton requestCode={() => requestSignInCode(email)} />
        <Button label="Change e-mail" variant="link" onPress={onBack} />
      </ButtonRow>
    </FormikProvider>
  );
}
