import { formatDuration } from '@bluebell/functions/domain/time/timeText';
import { sumBy } from 'remeda';
import AmountRow from '../../../../components/AmountRow';
import Card from '../../../../components/Card';
import ListRow from '../../../../components/ListRow';
import useSalon from '../../../../hooks/useSalon';

export default function BookedServices({ items }) {
  const { formatMoney } = useSalon();
  return (
    <Card title="Services" gap={0}>
      {items.map((item, index) => (
        <ListRow
          key={index}
          icon="flower"
          title={item.name}
          caption={formatDuration(item.durationMin)}
          value={formatMoney(item.price)}
        />
      ))}
      {items.length > 1 && <AmountRow isTotal label="Total" value={formatMoney(sumBy(items, (item) => item.price))} />}
    </Card>
  );
}
