import { FormikProvider } from 'formik';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import useWriteBlockReason from '../../hooks/useWriteBlockReason';
import Notice from '../Notice';
import Sheet from '../overlay/Sheet';
import SubmitButton from './SubmitButton';

/** A Sheet around `form`. `submit` holds the main button's props, such as `label`. */
export default function FormSheet({ form, submit, onClose, ...sheetProps }) {
  const blockReason = useWriteBlockReason(submit);

  async function handleClose() {
    if (await confirmDiscard(form)) onClose();
  }

  const footer = (
    <>
      {blockReason && submit.isWrite !== false ? <Notice message={blockReason} /> : null}
      <SubmitButton {...submit} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <Sheet footer={footer} onClose={handleClose} {...sheetProps} />
    </FormikProvider>
  );
}
