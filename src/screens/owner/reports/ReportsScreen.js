import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import ExportButton from '../../../components/ExportButton';
import Screen from '../../../components/frame/Screen';
import PeriodChips from '../../../components/PeriodChips';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import useAppNavigation from '../../../hooks/useAppNavigation';
import usePeriod from '../../../hooks/usePeriod';
import useSalon from '../../../hooks/useSalon';
import { createReportCsv } from '../../../utils/documents/reportCsv';
import { createReportDocument } from '../../../utils/documents/reportDocument';
import ReportCards from './ReportCards';
import useCurrentTotals from './useCurrentTotals';
import useReport from './useReport';

export default function ReportsScreen({ fromDay, toDay }) {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const period = usePeriod('week', { fromDay, toDay });
  const reportQuery = useReport(period);
  const currentTotalsQuery = useCurrentTotals();
  const exportContent = { business, today, report: reportQuery.data, currentTotals: currentTotalsQuery.data };
  const openRoute = ({ name, params }) => openScreen(name, { ...period.range, ...params });

  return (
    <Screen
      title="Reports"
      subtitle={formatDayRange(period.range)}
      actions={
        <ExportButton
          subtitle={formatDayRange(period.range)}
          isReady={Boolean(reportQuery.data && currentTotalsQuery.data)}
          createPdf={() => createReportDocument(exportContent)}
          createCsv={() => createReportCsv(exportContent)}
        />
      }
    >
      <PeriodChips period={period} />
      <QueryView query={reportQuery} skeleton={<Skeleton blockHeights={[116, 70, 260]} />}>
        {(report) => (
          <ReportCards
            report={report}
            preset={period.preset}
            currentTotalsQuery={currentTotalsQuery}
            onOpen={openRoute}
          />
        )}
      </QueryView>
    </Screen>
  );
}
