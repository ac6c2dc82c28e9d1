import FormSheet from '../../components/form/FormSheet';
import NewBusinessFields from './NewBusinessFields';
import useNewBusinessForm, { TRIAL_OFFER_TEXT } from './useNewBusinessForm';

export default function NewBusinessSheet({ onClose }) {
  const form = useNewBusinessForm();
  return (
    <FormSheet
      title="New business"
      subtitle={TRIAL_OFFER_TEXT}
      form={form}
      submit={{ label: 'Create business', isAllowedWhenReadOnly: true }}
      onClose={onClose}
    >
      <NewBusinessFields />
    </FormSheet>
  );
}
