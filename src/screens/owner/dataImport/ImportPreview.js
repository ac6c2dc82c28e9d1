import { useState } from 'react';
import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import useAsyncResult from '../../../hooks/useAsyncResult';
import { readImportFile } from '../../../services/dataImport';
import ColumnsCard from './ColumnsCard';
import ControlTotals from './ControlTotals';
import { formatRecordCount } from './formatRecordCount';
import ImportProgress from './ImportProgress';
import ProblemsCard from './ProblemsCard';
import QuestionCard from './QuestionCard';
import SampleRowsCard from './SampleRowsCard';
import useImportRun from './useImportRun';

export default function ImportPreview({ kind, file: { fileName, contentBase64 }, onClose }) {
  const [columns, setColumns] = useState(null);
  const [answers, setAnswers] = useState({});
  const importRun = useImportRun({ kind, fileName });
  const readingQuery = useAsyncResult(importRun.reading ? null : JSON.stringify([columns, answers]), () =>
    readImportFile({ kind, fileName, contentBase64, columns, answers }),
  );

  if (importRun.reading)
    return <ImportProgress kind={kind} fileName={fileName} importRun={importRun} onClose={onClose} />;

  const rowCount = readingQuery.data?.rows.length ?? 0;
  const footer = (
    <Button
      label={rowCount > 0 ? `Import ${formatRecordCount(kind, rowCount)}` : 'Nothing to import yet'}
      isWrite
      disabled={rowCount === 0}
      onPress={() => importRun.start(readingQuery.data)}
    />
  );

  return (
    <Screen
      isNarrow
      title="Check the file"
      subtitle={fileName}
      actions={<Button label="Other file" variant="link" onPress={onClose} />}
      footer={footer}
    >
      <QueryView query={readingQuery} skeleton={<Skeleton blockHeights={[70]} />}>
        {(reading) => (
          <>
            {reading.questions.map((question) => (
              <QuestionCard
                key={question.name}
                question={question}
                onAnswer={(value) => setAnswers({ ...answers, [question.name]: value })}
              />
            ))}
            {rowCount > 0 && <ControlTotals totals={reading.totals} />}
            <ProblemsCard reading={reading} />
            <ColumnsCard kind={kind} reading={reading} onChange={setColumns} />
            {rowCount > 0 && <SampleRowsCard kind={kind} rows={reading.rows} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
