import { FILE_REFUSAL_MESSAGES } from '@bluebell/functions/domain/dataImport/fileRefusals';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/frame/Screen';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import { confirmDiscard } from '../../../hooks/useDiscardGuard';
import { getRefusalMessage } from '../../../utils/refusalMessage';
import ColumnsCard from './ColumnsCard';
import ControlTotals from './ControlTotals';
import { formatRecordCount } from './importKinds';
import ProblemsCard from './ProblemsCard';
import QuestionCard from './QuestionCard';
import SampleRowsCard from './SampleRowsCard';
import useBackAction from './useBackAction';
import useFileReading from './useFileReading';

export default function ImportPreview({ kind, file, onImport, onClose }) {
  const { query, choices, changeChoices } = useFileReading({ kind, file });
  useBackAction({ onBack: onClose, confirmLeave: () => confirmDiscard({ dirty: choices.columns !== null }) });
  const rowCount = query.data?.rows.length ?? 0;
  const isFileRefused = Boolean(FILE_REFUSAL_MESSAGES[query.error?.reason]);

  function renderReading(reading) {
    return (
      <>
        {reading.questions.map((question) => (
          <QuestionCard
            key={question.name}
            question={question}
            answer={choices.answers[question.name]}
            onAnswer={(answer) => changeChoices({ answers: { ...choices.answers, [question.name]: answer } })}
          />
        ))}
        {rowCount > 0 && <ControlTotals totals={reading.totals} />}
        {reading.existingCount > 0 && (
          <Notice
            hue="blue"
            icon="information-circle"
            message={`Skipping ${formatRecordCount(kind, reading.existingCount)} that you already have.`}
          />
        )}
        <ProblemsCard reading={reading} />
        <ColumnsCard
          kind={kind}
          columns={choices.columns ?? reading.columns}
          reading={reading}
          onChange={(columns) => changeChoices({ columns })}
        />
        {rowCount > 0 && <SampleRowsCard kind={kind} rows={reading.rows} />}
      </>
    );
  }

  const importButton = (
    <Button
      label={rowCount > 0 ? `Import ${formatRecordCount(kind, rowCount)}` : 'Import'}
      isWrite
      isBusy={query.isLoading}
      disabled={rowCount === 0}
      onPress={() => onImport(query.data)}
    />
  );

  return (
    <Screen isNarrow title="Check the file" subtitle={file.fileName} footer={!isFileRefused && importButton}>
      {isFileRefused ? (
        <EmptyState
          icon="document"
          hue="red"
          title="Nothing can be imported"
          message={getRefusalMessage(query.error)}
          action={{ label: 'Choose another file', onPress: onClose }}
        />
      ) : (
        <QueryView query={query} skeleton={<Skeleton blockHeights={[70]} />}>
          {renderReading}
        </QueryView>
      )}
    </Screen>
  );
}
