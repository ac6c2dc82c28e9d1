import { DEFAULT_SUBJECT } from '@bluebell/functions/domain/campaigns/message';
import { fillPlaceholders } from '@bluebell/functions/domain/campaigns/placeholders';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import Chip from '../../../components/Chip';
import Field from '../../../components/form/Field';
import Labeled from '../../../components/form/Labeled';
import Row from '../../../components/Row';
import useSalon from '../../../hooks/useSalon';

const PLACEHOLDER_LABELS = {
  '{first_name}': 'First name',
  '{name}': 'Full name',
  '{business}': 'Our name',
  '{business_phone}': 'Our phone',
  '{voucher}': 'Voucher code',
};

export default function MessageFields({ bodyHint }) {
  const { business } = useSalon();
  const { values, setFieldValue } = useFormikContext();
  // `{ name, start, end }` of the field that last had the caret.
  const [lastSelection, setLastSelection] = useState(null);
  const hasSubject = values.channel === 'email';

  function createSelectionHandler(name) {
    return ({ nativeEvent }) => setLastSelection({ name, ...nativeEvent.selection });
  }

  function insertPlaceholder(placeholder) {
    const isSelectionVisible = lastSelection && (hasSubject || lastSelection.name === 'body');
    const endOfBody = { name: 'body', start: values.body.length, end: values.body.length };
    const { name, start, end } = isSelectionVisible ? lastSelection : endOfBody;
    const caretIndex = start + placeholder.length;
    setFieldValue(name, values[name].slice(0, start) + placeholder + values[name].slice(end));
    setLastSelection({ name, start: caretIndex, end: caretIndex });
  }

  return (
    <>
      {hasSubject && (
        <Field
          name="subject"
          label="Subject"
          placeholder={fillPlaceholders(DEFAULT_SUBJECT, { business })}
          onSelectionChange={createSelectionHandler('subject')}
        />
      )}
      <Field
        name="body"
        label="Message"
        hint={bodyHint}
        multiline
        rows={6}
        onSelectionChange={createSelectionHandler('body')}
      />
      <Labeled label="Tap to insert">
        <Row wrap>
          {Object.entries(PLACEHOLDER_LABELS).map(([placeholder, label]) => (
            <Chip key={placeholder} label={label} onPress={() => insertPlaceholder(placeholder)} />
          ))}
        </Row>
      </Labeled>
    </>
  );
}
