import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import AppText from '../../../components/AppText';
import Grid from '../../../components/Grid';
import QueryView from '../../../components/QueryView';
import Stack from '../../../components/Stack';
import BreakdownCard from './BreakdownCard';
import CurrentTotalsCards from './CurrentTotalsCards';
import CustomerMixChart from './CustomerMixChart';
import FigureCard from './FigureCard';
import RevenueChartCard from './RevenueChartCard';
import RevenueSummary from './RevenueSummary';

/** `onOpen(route)` opens the records behind a figure. */
export default function ReportCards({ report, preset, currentTotalsQuery, onOpen }) {
  const { profit, received, activity, customers } = report.figureSections;
  const renderBreakdown = (name) => <BreakdownCard key={name} {...report.breakdownSections[name]} onOpen={onOpen} />;

  return (
    <>
      <Grid>
        <Stack>
          <RevenueSummary report={report} preset={preset} debt={currentTotalsQuery.data?.debt} onOpen={onOpen} />
          <RevenueChartCard key={formatDayRange(report.range)} report={report} onOpen={onOpen} />
          {['services', 'products', 'cards', 'staff', 'methods'].map(renderBreakdown)}
        </Stack>
        <Stack>
          <FigureCard section={profit} onOpen={onOpen} />
          <FigureCard section={received} onOpen={onOpen} />
          {['expenses', 'income'].map(renderBreakdown)}
          <FigureCard section={activity} onOpen={onOpen} />
          <FigureCard section={customers} onOpen={onOpen}>
            <CustomerMixChart figures={report.figures} />
          </FigureCard>
          <QueryView query={currentTotalsQuery}>{(totals) => <CurrentTotalsCards totals={totals} />}</QueryView>
        </Stack>
      </Grid>
      <AppText variant="caption" color="secondary" align="center">
        Compared with {formatDayRange(report.previousRange)}
      </AppText>
    </>
  );
}
