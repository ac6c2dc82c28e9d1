import { sumCashFlow } from '@bluebell/functions/domain/cashBook/statement';
import { splitIntoIntervals } from '@bluebell/functions/domain/reports/intervals';
import { getPresetPeriod } from '@bluebell/functions/domain/reports/periods';
import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { pick } from 'remeda';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import AmountBarChart from '../../../components/charts/AmountBarChart';
import { SPACE } from '../../../constants/layout';
import palette from '../../../constants/palette';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildDayTotalsQuery } from '../../../services/queries/ledgers';

const SERIES = [
  { yKey: 'moneyIn', label: 'In', color: palette.success },
  { yKey: 'moneyOut', label: 'Out', color: palette.danger },
];

/** Money in and out over `range`. A single day is shown with the six days before it. */
export default function CashFlowCard({ account, range }) {
  const chartRange = range.fromDay === range.toDay ? getPresetPeriod('week', range.toDay).range : range;
  const { data: dayTotals = [] } = useLiveQuery(buildDayTotalsQuery(chartRange));
  const { unit, intervals } = splitIntoIntervals(chartRange, dayTotals.map(pick(['day', 'accounts'])));
  const flows = intervals.map(({ fromDay, totals }) => ({ fromDay, ...sumCashFlow([totals], account) }));
  if (flows.every(({ moneyIn, moneyOut }) => moneyIn === 0 && moneyOut === 0)) return null;

  return (
    <Card title="Money in and out" gap={SPACE.xs}>
      <AppText variant="caption" color="secondary">
        {formatDayRange(chartRange)}, by {unit}
      </AppText>
      <AmountBarChart
        label={`Chart of money in and out by ${unit}`}
        intervals={flows}
        unit={unit}
        series={SERIES}
        interaction="tap"
        tooltip
      />
    </Card>
  );
}
