import { codeInputSchema } from '@bluebell/functions/domain/auth/schemas';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import SubmitButton from '../../components/form/SubmitButton';
import Sheet from '../../components/overlay/Sheet';
import useAsyncAction from '../../hooks/useAsyncAction';
import useForm from '../../hooks/useForm';
import { requestDeletionCode } from '../../services/account';
import { selectUser } from '../../store/sessionSlice';
import CodeField from './CodeField';
import ResendCodeButton from './ResendCodeButton';

/** Explains a deletion with `children`, then e-mails a code for `purpose` and calls `onDelete(code)`. */
export default function DeletionSheet({ title, purpose, confirmLabel, onDelete, onClose, children }) {
  const { email } = useSelector(selectUser);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const form = useForm({
    schema: codeInputSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => onDelete(code),
  });

  async function requestCode() {
    await requestDeletionCode(purpose);
    setIsCodeSent(true);
  }
  const firstRequest = useAsyncAction(requestCode);

  const footer = isCodeSent ? (
    <SubmitButton label={confirmLabel} icon="trash" variant="danger" isAllowedWhenReadOnly />
  ) : (
    <Button label="E-mail me a code to confirm" isBusy={firstRequest.isBusy} onPress={firstRequest.run} />
  );

  return (
    <FormikProvider value={form}>
      <Sheet title={title} footer={footer} onClose={onClose}>
        {isCodeSent ? (
          <>
            <AppText color="secondary">To confirm, enter the code that we sent to {email}.</AppText>
            <CodeField />
            <ResendCodeButton requestCode={requestCode} />
          </>
        ) : (
          children
        )}
      </Sheet>
    </FormikProvider>
  );
}
