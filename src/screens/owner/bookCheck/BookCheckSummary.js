import { getProgressFraction } from '@bluebell/functions/domain/audit/bookCheck';
import { formatCount } from '@bluebell/functions/domain/text';
import { sumBy } from 'remeda';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import useSalon from '../../../hooks/useSalon';
import { getRefusalMessage } from '../../../utils/refusalMessage';

const IDLE_SUMMARY = {
  icon: 'shield-checkmark',
  title: 'See that everything adds up',
  message: 'Bluebell adds up your records again from the first day. It changes nothing, and the till can stay open.',
};

function getFinalSummary(results) {
  const findingCount = sumBy(results, (result) => result.findingCount);
  if (findingCount === 0) {
    return {
      icon: 'checkmark-done',
      hue: 'green',
      title: 'Your books add up',
      message: 'Every total and balance agrees with the records behind it.',
    };
  }
  return {
    icon: 'alert-circle',
    hue: 'red',
    title: formatCount(findingCount, 'record disagrees', 'records disagree'),
    message: 'Nothing was changed. Show this list to Bluebell support.',
  };
}

export default function BookCheckSummary({ results, status, error }) {
  const { business } = useSalon();
  if (status === 'idle') return <EmptyState {...IDLE_SUMMARY} />;
  if (status === 'done') return <EmptyState {...getFinalSummary(results)} />;

  const fraction = getProgressFraction(results);
  return (
    <Card title={`${Math.floor(fraction * 100)}% checked`}>
      <ProgressBar label="Check progress" fraction={fraction} />
      {status === 'failed' ? (
        <Notice hue="red" message={getRefusalMessage(error, business)} />
      ) : (
        <AppText color="secondary">Keep this screen open. Years of records can take a few minutes.</AppText>
      )}
    </Card>
  );
}
