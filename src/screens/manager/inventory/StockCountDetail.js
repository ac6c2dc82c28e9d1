import { formatSignedMoney } from '@bluebell/functions/domain/money/amountText';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import FigureRow from '../../../components/FigureRow';
import Screen from '../../../components/frame/Screen';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useSalon from '../../../hooks/useSalon';
import { formatSignedQuantity } from './inventoryDisplay';

export default function StockCountDetail({ stockCount }) {
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const differingLines = stockCount.lines.filter((line) => line.difference !== 0);
  const matchingLines = stockCount.lines.filter((line) => line.difference === 0);

  function renderDifference({ productId, name, unit, expectedQty, countedQty, difference, value }) {
    return (
      <ListRow
        key={productId}
        title={name}
        caption={`Expected ${formatQuantity(expectedQty, unit)}, counted ${formatQuantity(countedQty, unit)}`}
        value={formatSignedQuantity(difference, unit)}
        valueColor={difference < 0 ? 'danger' : 'success'}
        valueCaption={formatSignedMoney(value, business)}
        onPress={() => openScreen('Product', { id: productId })}
      />
    );
  }

  return (
    <Screen
      title="Stock count"
      subtitle={joinCaption(formatDateTime(stockCount.at, business.timezone), staff.byId[stockCount.byStaffId]?.name)}
      isNarrow
    >
      <FigureRow
        figures={[
          { label: 'Counted', value: stockCount.lines.length },
          { label: 'Differences', value: differingLines.length },
          { label: 'Change in value', value: formatSignedMoney(stockCount.value, business) },
        ]}
      />
      {differingLines.length > 0 && <ListCard title="Differences">{differingLines.map(renderDifference)}</ListCard>}
      {matchingLines.length > 0 && (
        <ListCard title="As expected">
          {matchingLines.map((line) => (
            <ListRow key={line.productId} title={line.name} value={formatQuantity(line.countedQty, line.unit)} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
