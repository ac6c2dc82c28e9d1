import useCommandForm from '../../hooks/useCommandForm';
import Field from './Field';
import FormSheet from './FormSheet';

/** Confirms a destructive `command` whose input is `{ id, reason }`. `children` preview its effect. */
export default function ReasonSheet({
  command,
  schema,
  id,
  placeholder,
  submitLabel,
  successMessage,
  onClose,
  onSaved = onClose,
  children,
  ...sheetProps
}) {
  const form = useCommandForm({ command, schema, initialValues: { id, reason: '' }, successMessage, onSaved });

  return (
    <FormSheet form={form} submit={{ label: submitLabel, variant: 'danger' }} onClose={onClose} {...sheetProps}>
      {children}
      <Field name="reason" label="Reason" placeholder={placeholder} autoFocus={!children} />
    </FormSheet>
  );
}
