import { FormikProvider } from 'formik';
import useDiscardGuard from '../../hooks/useDiscardGuard';
import Screen from '../frame/Screen';
import SubmitButton from './SubmitButton';

/** A Screen around `form`. `submit` holds the main button's props, such as `label`. */
export default function FormScreen({ form, submit, ...screenProps }) {
  useDiscardGuard(form);
  return (
    <FormikProvider value={form}>
      <Screen isNarrow footer={<SubmitButton {...submit} />} {...screenProps} />
    </FormikProvider>
  );
}
