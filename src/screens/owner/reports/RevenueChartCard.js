import { formatDay, formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { useState } from 'react';
import { Rect } from 'react-native-svg';
import Card from '../../../components/Card';
import AmountBarChart from '../../../components/charts/AmountBarChart';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/overlay/Sheet';
import palette from '../../../constants/palette';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import BreakdownRows from './BreakdownRows';
import { describeCardPaid } from './reportText';

const SERIES = [{ yKey: 'revenue', label: 'Revenue' }];

function toRow({ fromDay, toDay, revenue, cardPaid }) {
  const label = fromDay === toDay ? formatDay(fromDay, 'EEEE d MMMM') : formatDayRange({ fromDay, toDay });
  return { id: fromDay, label, amount: revenue, cardPaid, route: { name: 'Invoices', params: { fromDay, toDay } } };
}

/** Tapping a bar selects it; the row under the chart opens the selected bar's invoices. */
export default function RevenueChartCard({ report: { intervals, unit }, onOpen }) {
  const { business, formatMoney } = useSalon();
  const sheet = useDisclosure();
  const [tappedIndex, setTappedIndex] = useState(null);
  const lastSaleIndex = intervals.findLastIndex(({ revenue, cardPaid }) => revenue !== 0 || cardPaid !== 0);
  if (lastSaleIndex === -1) {
    return (
      <EmptyState
        icon="bar-chart"
        title="No sales on these dates"
        message="Choose other dates. Each checkout shows here at once."
      />
    );
  }

  const title = `By ${unit}`;
  const selectedIndex = tappedIndex ?? lastSaleIndex;
  const selectedRow = toRow(intervals[selectedIndex]);

  function renderBar({ bar, radius }) {
    const fill = bar.dataIndex === selectedIndex ? palette.accent : palette.brandSoft;
    return <Rect x={bar.x} y={bar.y} width={bar.width} height={bar.height} rx={radius} fill={fill} />;
  }

  return (
    <Card title={title} action={{ label: 'All', 'aria-label': `${title}: all`, onPress: sheet.open }} gap={0}>
      {intervals.length > 1 && (
        <AmountBarChart
          label={`Chart of revenue by ${unit}`}
          intervals={intervals}
          unit={unit}
          series={SERIES}
          renderBar={renderBar}
          selectionAnimation={false}
          interaction={{ mode: 'tap', onSelect: ({ dataIndex }) => setTappedIndex(dataIndex) }}
        />
      )}
      <ListRow
        icon="receipt"
        title={selectedRow.label}
        caption={selectedRow.cardPaid === 0 ? 'Open the invoices' : describeCardPaid(selectedRow, business)}
        value={formatMoney(selectedRow.amount)}
        onPress={() => onOpen(selectedRow.route)}
      />
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <BreakdownRows rows={intervals.map(toRow)} onOpen={onOpen} />
        </Sheet>
      )}
    </Card>
  );
}
