import { IMPORT_FIELDS } from '@bluebell/functions/domain/dataImport/importFields';
import { useState } from 'react';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import OptionSheet from '../../../components/overlay/OptionSheet';
import { toOptions } from '../../../utils/options';

const SKIPPED_OPTION = { value: null, label: 'Not imported' };

export default function ColumnsCard({ kind, reading: { headers, columns, missingLabels }, onChange }) {
  const [editedIndex, setEditedIndex] = useState(null);
  const getTitle = (index) => headers[index] || `Column ${index + 1}`;
  const getBadge = (fieldName) =>
    fieldName
      ? { label: IMPORT_FIELDS[kind][fieldName].label, hue: 'green' }
      : { label: SKIPPED_OPTION.label, hue: 'grey' };

  return (
    <>
      {missingLabels.length > 0 && <Notice message={`Tap the column that holds: ${missingLabels.join(', ')}.`} />}
      <ListCard title="Columns: tap one to change it">
        {columns.map((fieldName, index) => (
          <ListRow
            key={index}
            title={getTitle(index)}
            badge={getBadge(fieldName)}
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
