import { joinCaption } from '@bluebell/functions/domain/text';
import { sum } from 'remeda';
import MoneyCard from '../../../components/MoneyCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildTodayTotalsQuery } from '../../../services/queries/dashboard';

export default function RevenueToday() {
  const { today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const { data: totals } = useLiveQuery(buildTodayTotalsQuery(today));

  const formatFigure = (amount = 0) => (totals === undefined ? '–' : formatMoney(amount));
  const received = sum(Object.values(totals?.received ?? {}));
  const paymentsCaption = joinCaption(
    `${formatFigure(received)} received`,
    `${formatFigure(totals?.byMethod?.account)} left as debt`,
  );
  return (
    <MoneyCard
      label="Revenue today"
      value={formatFigure(totals?.revenue)}
      caption={totals?.revenue < 0 ? 'Earlier sales were voided or refunded today' : paymentsCaption}
      onPress={() => openScreen('Invoices', { fromDay: today, toDay: today })}
    />
  );
}
