import IconButton from '../../../components/IconButton';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useSalon from '../../../hooks/useSalon';
import { sendCommand } from '../../../services/callables';
import { printDocument } from '../../../services/printing';
import { createChartDocument } from '../../../utils/documents/chartDocument';

async function fetchWholeChart(customerId) {
  const fetchPage = (cursor) => sendCommand('getChart', { customerId, purpose: 'export', cursor });
  let page = await fetchPage(null);
  const timeline = [...page.timeline];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    timeline.push(...page.timeline);
  }
  return { chart: page.chart, timeline };
}

/** Makes the PDF through the print dialog, because `sharePdf` would leave a copy in the app's cache. */
export default function ExportChartButton({ customer }) {
  const { business, today } = useSalon();
  const exportChart = useAsyncAction(async () => {
    const { chart, timeline } = await fetchWholeChart(customer.id);
    await printDocument(createChartDocument({ business, customer, chart, timeline, today }));
  });

  return <IconButton icon="print" label="Print or save as PDF" isBusy={exportChart.isBusy} onPress={exportChart.run} />;
}
