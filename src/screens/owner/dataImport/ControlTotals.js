import AppText from '../../../components/AppText';
import FigureRow from '../../../components/FigureRow';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useSalon from '../../../hooks/useSalon';

export default function ControlTotals({ totals }) {
  const { formatMoney } = useSalon();
  const figures = totals.map(({ label, count, amount }) => ({
    label,
    value: count?.toLocaleString('en') ?? formatMoney(amount),
  }));

  return (
    <Stack gap={SPACE.sm}>
      <FigureRow figures={figures} />
      <AppText variant="caption" color="secondary" align="center">
        Compare these totals with your old system.
      </AppText>
    </Stack>
  );
}
