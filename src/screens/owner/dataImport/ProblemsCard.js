import { formatCount } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import { groupBy } from 'remeda';
import Button from '../../../components/Button';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { shareCsv } from '../../../services/csvSharing';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 50;

/** The rows as they were in the file, so that they can be corrected and imported again. */
function buildSkippedRowsTable(headers, problems) {
  const rows = Object.values(groupBy(problems, (problem) => problem.row)).map((rowProblems) => {
    const [{ row, cells }] = rowProblems;
    return [row, rowProblems.map((problem) => problem.message).join('; '), ...cells];
  });
  return [['Row in the file', 'Problem', ...headers], ...rows];
}

export default function ProblemsCard({ reading: { headers, problems } }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const skippedRowProblems = problems.filter((problem) => problem.isSkipped);
  const download = useAsyncAction(() =>
    shareCsv({ title: 'Rows left out', rows: buildSkippedRowsTable(headers, skippedRowProblems) }),
  );
  if (problems.length === 0) return null;

  return (
    <ListCard title={formatCount(problems.length, 'problem')}>
      {problems.slice(0, visibleCount).map(({ row, message, isSkipped }, index) => (
        <ListRow
          key={index}
          title={`Row ${row}`}
          caption={message}
          badge={isSkipped ? { label: 'Row left out', hue: 'red' } : { label: 'Left blank', hue: 'yellow' }}
        />
      ))}
      {problems.length > visibleCount && (
        <Button label="Show more" variant="link" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {skippedRowProblems.length > 0 && (
        <Button label="Download the rows left out" icon="download" variant="link" onPress={download.run} />
      )}
    </ListCard>
  );
}
