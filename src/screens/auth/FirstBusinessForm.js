import { FormikProvider } from 'formik';
import Card from '../../components/Card';
import SubmitButton from '../../components/form/SubmitButton';
import NewBusinessFields from './NewBusinessFields';
import useNewBusinessForm from './useNewBusinessForm';

export default function FirstBusinessForm() {
  const form = useNewBusinessForm();
  return (
    <FormikProvider value={form}>
      <Card>
        <NewBusinessFields />
        <SubmitButton label="Create business" isWrite={false} />
      </Card>
    </FormikProvider>
  );
}
