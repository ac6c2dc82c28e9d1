import { DEFAULT_COMMISSION_RATES, getRateInMonth } from '@bluebell/functions/domain/staff/payRates';
import { getMonth } from '@bluebell/functions/domain/time/days';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import AmountRow from '../../../components/AmountRow';
import Card from '../../../components/Card';
import MoneyCard from '../../../components/MoneyCard';
import useSalon from '../../../hooks/useSalon';
import { formatPayRate } from '../../../utils/payText';

export default function PayRatesCard({ payRates }) {
  const { business, today } = useSalon();
  const { rates = [], commissionRates = DEFAULT_COMMISSION_RATES } = payRates ?? {};
  const { service, product, card } = commissionRates;
  const currentMonth = getMonth(today);
  const hasOtherRates = rates.length > 1 || rates.some(({ fromMonth }) => fromMonth > currentMonth);

  return (
    <>
      <MoneyCard
        label="Current rate"
        value={formatPayRate(getRateInMonth(payRates, currentMonth), business)}
        valueVariant="title"
      />
      {hasOtherRates && (
        <Card title="Rate changes">
          {rates.map((rate) => (
            <AmountRow
              key={rate.fromMonth}
              label={`From ${formatMonth(rate.fromMonth)}`}
              value={formatPayRate(rate, business)}
            />
          ))}
        </Card>
      )}
      <Card title="Commission">
        <AmountRow label="Services" value={service === null ? 'Set per service' : `${service}%`} />
        <AmountRow label="Products sold" value={`${product ?? 0}%`} />
        <AmountRow label="Cards sold" value={`${card ?? 0}%`} />
      </Card>
    </>
  );
}
