import { useFormikContext } from 'formik';
import Button from '../../components/Button';
import useAsyncAction from '../../hooks/useAsyncAction';
import { showToast } from '../../store/feedback';

export default function ResendCodeButton({ requestCode }) {
  const { resetForm } = useFormikContext();
  const resend = useAsyncAction(async () => {
    await requestCode();
    resetForm();
    showToast('We sent a new code');
  });

  return <Button label="Send a new code" variant="link" isBusy={resend.isBusy} onPress={resend.run} />;
}
