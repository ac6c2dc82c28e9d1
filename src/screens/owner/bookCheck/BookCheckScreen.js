import Button from '../../../components/Button';
import Screen from '../../../components/frame/Screen';
import ListCard from '../../../components/ListCard';
import useIsOffline from '../../../hooks/useIsOffline';
import BookCheckSummary from './BookCheckSummary';
import CheckRow from './CheckRow';
import FindingsCard from './FindingsCard';
import useBookCheck from './useBookCheck';

const BUTTON_LABELS = { idle: 'Start the check', running: 'Checking', failed: 'Carry on', done: 'Check again' };

export default function BookCheckScreen() {
  const isOffline = useIsOffline();
  const { results, status, error, startCheck, resumeCheck } = useBookCheck();
  const resultsWithFindings = results.filter((result) => result.findingCount > 0);

  return (
    <Screen isNarrow title="Check my books" subtitle="Every total, against its records">
      <BookCheckSummary results={results} status={status} error={error} />
      <Button
        label={BUTTON_LABELS[status]}
        isBusy={status === 'running'}
        disabled={isOffline}
        onPress={status === 'failed' ? resumeCheck : startCheck}
      />
      {resultsWithFindings.map((result) => (
        <FindingsCard key={result.check} result={result} />
      ))}
      <ListCard title="What is checked">
        {results.map((result) => (
          <CheckRow key={result.check} result={result} />
        ))}
      </ListCard>
    </Screen>
  );
}
