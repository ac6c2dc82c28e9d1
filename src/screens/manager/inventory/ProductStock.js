import { estimateDaysOfStock } from '@bluebell/functions/domain/inventory/stockLevel';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { formatCount } from '@bluebell/functions/domain/text';
import FigureRow from '../../../components/FigureRow';
import MoneyCard from '../../../components/MoneyCard';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';

const MAX_FORECAST_DAYS = 365;

function formatForecast({ product, movesQuery, now }) {
  if (product.stock <= 0) return 'Out of stock';
  if (!movesQuery.data) return 'Checking recent use…';

  const dayCount = estimateDaysOfStock({ product, moves: movesQuery.data, hasOlderMoves: movesQuery.hasMore, now });
  if (dayCount === null) return 'Not sold or used recently';
  if (dayCount > MAX_FORECAST_DAYS) return 'Lasts over a year at the recent pace';
  return `Lasts about ${formatCount(Math.max(dayCount, 1), 'day')} at the recent pace`;
}

export default function ProductStock({ product, movesQuery }) {
  const { formatMoney } = useSalon();
  const now = useNow();
  const { stock, unit, lowStockAt } = product;

  return (
    <>
      <MoneyCard
        tone="brand"
        label="In stock"
        value={formatQuantity(stock, unit)}
        caption={formatForecast({ product, movesQuery, now })}
      />
      <FigureRow
        figures={[
          { label: 'Stock value', value: formatMoney(product.stockValue) },
          product.kind === 'retail' && { label: 'Price', value: formatMoney(product.price) },
          { label: 'Low at', value: lowStockAt === null ? 'Not set' : formatQuantity(lowStockAt, unit) },
        ]}
      />
    </>
  );
}
