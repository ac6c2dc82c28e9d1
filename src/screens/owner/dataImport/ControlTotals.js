import FigureRow from '../../../components/FigureRow';
import useSalon from '../../../hooks/useSalon';

export default function ControlTotals({ totals }) {
  const { formatMoney } = useSalon();
  return (
    <FigureRow
      figures={totals.map(({ label, count, amount }) => ({
        label,
        value: count?.toLocaleString('en') ?? formatMoney(amount),
      }))}
    />
  );
}
