import { IMPORT_FIELDS } from '@bluebell/functions/domain/dataImport/importFields';
import { useState } from 'react';
import Icon from '../../../components/Icon';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import OptionSheet from '../../../components/overlay/OptionSheet';
import { toOptions } from '../../../utils/options';

const SKIPPED_OPTION = { value: null, label: 'Not imported' };

export default function ColumnsCard({ kind, columns, reading: { headers, examples, missingLabels }, onChange }) {
  const [editedIndex, setEditedIndex] = useState(null);
  const getTitle = (index) => headers[index] || `Column ${index + 1}`;
  const getBadge = (fieldName) =>
    fieldName
      ? { label: IMPORT_FIELDS[kind][fieldName].label, hue: 'green' }
      : { label: SKIPPED_OPTION.label, hue: 'grey' };

  return (
    <>
      {missingLabels.length > 0 && (
        <Notice message={`No column was found for ${missingLabels.join(', ')}. Tap a column to say what it holds.`} />
      )}
      <ListCard title="Columns">
        {columns.map((fieldName, index) => (
          <ListRow
            key={index}
            title={getTitle(index)}
            caption={examples[index]}
            badge={getBadge(fieldName)}
            trailing={<Icon name="chevron-forward" size={18} color="muted" />}
            onPress={() => setEditedIndex(index)}
          />
        ))}
      </ListCard>
      {editedIndex !== null && (
        <OptionSheet
          title={`What is in “${getTitle(editedIndex)}”?`}
          options={[SKIPPED_OPTION, ...toOptions(IMPORT_FIELDS[kind])]}
          selectedValues={[columns[editedIndex]]}
          onSelect={(chosenName) =>
            onChange(columns.map((fieldName, index) => (index === editedIndex ? chosenName : fieldName)))
          }
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
