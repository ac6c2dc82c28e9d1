import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import BreakdownCard from './BreakdownCard';

export default function CurrentTotalsCards({ totals: { debt, debtAges, stockValue, unusedCardValue } }) {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const openDebts = () => openScreen('Debts');

  return (
    <>
      <ListCard title="As of today">
        <ListRow
          icon="wallet"
          hue="red"
          title="Debts outstanding"
          caption="Owed by customers"
          value={formatMoney(debt)}
          onPress={openDebts}
        />
        <ListRow
          icon="cube"
          hue="orange"
          title="Stock value"
          caption="At average cost"
          value={formatMoney(stockValue)}
          onPress={() => openScreen('Inventory')}
        />
        <ListRow
          icon="albums"
          hue="pink"
          title="Unused card value"
          caption="Paid for, not yet used"
          value={formatMoney(unusedCardValue)}
          onPress={() => openScreen('EndingCards', { status: 'active' })}
        />
      </ListCard>
      {debt > 0 && (
        <BreakdownCard
          title="Debts by age"
          rows={debtAges.map((bucket) => ({ ...bucket, id: bucket.label }))}
          onOpen={openDebts}
        />
      )}
    </>
  );
}
