import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { undoImport } from '../../../services/dataImport';
import { askConfirmation, showToast } from '../../../store/feedback';
import { formatRecordCount, IMPORT_KIND_DISPLAY } from './importKinds';
import KeptRecordsSheet from './KeptRecordsSheet';

const DESCRIBE_BY_STATUS = {
  importing: ({ processedCount, rowCount }) =>
    `${processedCount} of ${rowCount} so far. If it has stopped, import the file again`,
  done: ({ kind, importedCount }) => formatRecordCount(kind, importedCount),
  undoing: ({ removedCount, importedCount }) => `${removedCount} of ${importedCount} undone so far`,
  undone: ({ kind, removedCount }) => `Undone: ${formatRecordCount(kind, removedCount)} removed`,
};

export default function PastImportRow({ importRecord }) {
  const { business } = useSalon();
  const keptSheet = useDisclosure();
  const { id, kind, fileName, status, keptCount, at } = importRecord;
  const { icon, hue } = IMPORT_KIND_DISPLAY[kind];

  const undo = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Undo this import?',
      message: `The ${kind} from ${fileName} are removed, with their opening balances. Any that were used since are kept, and listed.`,
      confirmLabel: 'Undo import',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(id);
    showToast('Import undone');
  });

  const trailing =
    status === 'undone' ? (
      keptCount > 0 && <Button label={`${keptCount} kept`} variant="link" onPress={keptSheet.open} />
    ) : (
      <Button label="Undo" variant="link" isWrite isBusy={undo.isBusy} onPress={undo.run} />
    );

  return (
    <>
      <ListRow
        icon={icon}
        hue={hue}
        title={fileName}
        caption={joinCaption(DESCRIBE_BY_STATUS[status](importRecord), formatDateTime(at, business.timezone))}
        trailing={trailing}
      />
      {keptSheet.isOpen && <KeptRecordsSheet importRecord={importRecord} onClose={keptSheet.close} />}
    </>
  );
}
