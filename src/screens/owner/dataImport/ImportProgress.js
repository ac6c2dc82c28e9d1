import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/frame/Screen';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import useSalon from '../../../hooks/useSalon';
import { askConfirmation } from '../../../store/feedback';
import { getRefusalMessage } from '../../../utils/refusalMessage';
import ControlTotals from './ControlTotals';
import { formatRecordCount } from './importKinds';
import ProblemsCard from './ProblemsCard';
import useBackAction from './useBackAction';

function confirmLeavingImport() {
  return askConfirmation({
    title: 'Leave while importing?',
    message: 'The import carries on while Bluebell stays open. Past imports shows how far it has got.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  });
}

export default function ImportProgress({ kind, fileName, importRun, onClose }) {
  const { business } = useSalon();
  const { reading, fraction, importedCount, error, start } = importRun;
  const isRunning = importedCount === undefined && !error;
  useBackAction({ onBack: onClose, confirmLeave: () => !isRunning || confirmLeavingImport() });

  if (importedCount === undefined) {
    return (
      <Screen isNarrow title="Importing" subtitle={fileName}>
        <Card title={`${Math.round(fraction * 100)}% of ${formatRecordCount(kind, reading.rows.length)}`}>
          <ProgressBar label="Import progress" fraction={fraction} />
          <AppText color="secondary">
            Keep Bluebell open. If this stops, import the same file again: nothing is added twice.
          </AppText>
        </Card>
        {error && (
          <Notice
            hue="red"
            message={getRefusalMessage(error, business)}
            action={{ label: 'Resume', isWrite: true, onPress: () => start(reading) }}
          />
        )}
      </Screen>
    );
  }

  const skippedCount = reading.rows.length - importedCount;
  const message =
    skippedCount > 0
      ? `Skipped ${formatRecordCount(kind, skippedCount)} that you imported before.`
      : 'If something looks wrong, you can undo it under Past imports.';
  return (
    <Screen isNarrow title="Import finished" subtitle={fileName} footer={<Button label="Done" onPress={onClose} />}>
      <EmptyState
        icon="checkmark-done"
        hue="green"
        title={`${formatRecordCount(kind, importedCount)} imported`}
        message={message}
      />
      {skippedCount === 0 && <ControlTotals totals={reading.totals} />}
      <ProblemsCard reading={reading} />
    </Screen>
  );
}
