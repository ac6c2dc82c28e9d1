import { formatDayRange } from '@bluebell/functions/domain/time/timeText';
import { indexBy } from 'remeda';
import AppText from '../../../components/AppText';
import FigureRow from '../../../components/FigureRow';
import Icon from '../../../components/Icon';
import MoneyCard from '../../../components/MoneyCard';
import Sheet from '../../../components/overlay/Sheet';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { describeRevenueChange } from './reportText';
import FigureLines from './FigureLines';

export default function RevenueSummary({ report, preset, debt, onOpen }) {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const profitSheet = useDisclosure();
  const { lines: profitLines } = report.figureSections.profit;
  const { revenue, expenses, profit } = indexBy(profitLines, (line) => line.key);

  return (
    <>
      <MoneyCard tone="brand" label="Revenue" value={formatMoney(revenue.value)} onPress={() => onOpen(revenue.route)}>
        <Row gap={6}>
          {revenue.percentChange ? (
            <Icon name={revenue.percentChange > 0 ? 'trending-up' : 'trending-down'} size={16} color="onBrand" />
          ) : null}
          <Stack fill>
            <AppText color="onBrand">{describeRevenueChange(revenue.percentChange, preset)}</AppText>
          </Stack>
        </Row>
      </MoneyCard>
      <FigureRow
        figures={[
          { label: 'Expenses', value: formatMoney(report.figures.expenses), onPress: () => onOpen(expenses.route) },
          {
            label: 'Profit',
            value: formatMoney(profit.value),
            color: profit.value < 0 ? 'danger' : 'success',
            onPress: profitSheet.open,
          },
          {
            label: 'Debts',
            value: debt === undefined ? '–' : formatMoney(debt),
            color: debt > 0 ? 'danger' : 'text',
            onPress: () => openScreen('Debts'),
          },
        ]}
      />
      {profitSheet.isOpen && (
        <Sheet title="How profit adds up" subtitle={formatDayRange(report.range)} onClose={profitSheet.close}>
          <FigureLines lines={profitLines} onOpen={onOpen} />
        </Sheet>
      )}
    </>
  );
}
