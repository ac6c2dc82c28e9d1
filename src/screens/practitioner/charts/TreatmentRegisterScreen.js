import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import EmptyState from '../../../components/EmptyState';
import Screen from '../../../components/frame/Screen';
import PeriodChips from '../../../components/PeriodChips';
import QueryView from '../../../components/QueryView';
import useCommandQuery from '../../../hooks/useCommandQuery';
import usePeriod from '../../../hooks/usePeriod';
import PrintRegisterButton from './PrintRegisterButton';
import RegisterPage from './RegisterPage';

const PAGE_SIZE = 25;
const NO_TREATMENTS_STATE = {
  icon: 'document-text',
  hue: 'purple',
  title: 'No treatments on these dates',
  message: 'Your clinical treatments and signed notes show here. Try other dates.',
};

export default function TreatmentRegisterScreen() {
  const period = usePeriod('month');
  const input = { ...period.range, pageSize: PAGE_SIZE };
  const pageQuery = useCommandQuery('getTreatmentRegister', input);
  // The count is known only when the first page is also the last.
  const rowCount = pageQuery.data?.nextCursor === null ? pageQuery.data.rows.length : null;

  return (
    <Screen
      title="Treatment register"
      subtitle={joinCaption(formatDayRange(period.range), rowCount > 0 && formatCount(rowCount, 'treatment'))}
      isNarrow
      footer={<PrintRegisterButton range={period.range} />}
    >
      <PeriodChips period={period} />
      <QueryView query={pageQuery}>
        {(page) =>
          rowCount === 0 ? <EmptyState {...NO_TREATMENTS_STATE} /> : <RegisterPage input={input} page={page} />
        }
      </QueryView>
    </Screen>
  );
}
