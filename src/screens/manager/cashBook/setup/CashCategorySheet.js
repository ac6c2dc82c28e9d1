import { saveCashCategorySchema } from '@bluebell/functions/domain/cashBook/schemas';
import ChipGroup from '../../../../components/ChipGroup';
import Field from '../../../../components/form/Field';
import FormSheet from '../../../../components/form/FormSheet';
import SwitchField from '../../../../components/form/SwitchField';
import useCommandForm from '../../../../hooks/useCommandForm';
import { toOptions } from '../../../../utils/options';
import { COUNTS_AS_LABELS } from '../entryDisplay';

const COUNTS_AS_OPTIONS = toOptions(COUNTS_AS_LABELS);

export default function CashCategorySheet({ category, onClose }) {
  const form = useCommandForm({
    command: 'saveCashCategory',
    schema: saveCashCategorySchema,
    initialValues: category,
    successMessage: 'Category saved',
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={category.id ? 'Edit category' : 'New category'}
      subtitle={category.id && 'Past entries stay as they were recorded.'}
      form={form}
      submit={{ label: 'Save category' }}
      onClose={onClose}
    >
      <Field name="name" label="Name" autoFocus={!category.id} />
      <Field
        name="countsAs"
        label="Counts as"
        hint="Choose Neither for money that does not change profit, such as a loan."
        as={ChipGroup}
        options={COUNTS_AS_OPTIONS}
      />
      {category.id ? <SwitchField name="active" label="Offer for new entries" /> : null}
    </FormSheet>
  );
}
