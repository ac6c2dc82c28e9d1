import { FormikProvider } from 'formik';
import Card from '../../components/Card';
import SubmitButton from '../../components/form/SubmitButton';
import NewBusinessFields from './NewBusinessFields';
import useNewBusinessForm from './useNewBusinessForm';

export default function FirstBusinessForm({ regions }) {
  const form = useNewBusinessForm(regions);
  return (
    <FormikProvider value={form}>
      <Card>
        <NewBusinessFields regions={regions} />
        <SubmitButton label="Create business" isWrite={false} />
      </Card>
    </FormikProvider>
  );
}
