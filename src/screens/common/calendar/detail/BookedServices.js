import { formatDuration } from '@bluebell/functions/domain/time/timeText';
import { sumBy } from 'remeda';
import AmountRow from '../../../../components/AmountRow';
import Card from '../../../../components/Card';
import ListRow from '../../../../components/ListRow';
import { useServices } from '../../../../hooks/useCatalog';
import useSalon from '../../../../hooks/useSalon';
import { getServiceSymbol } from '../../../../utils/catalogDisplay';

export default function BookedServices({ items }) {
  const { formatMoney } = useSalon();
  const services = useServices();
  return (
    <Card title="Services" gap={0}>
      {items.map((item, index) => (
        <ListRow
          key={index}
          {...getServiceSymbol(services.byId[item.serviceId])}
          title={item.name}
          caption={formatDuration(item.durationMin)}
          value={formatMoney(item.price)}
        />
      ))}
      {items.length > 1 && <AmountRow isTotal label="Total" value={formatMoney(sumBy(items, (item) => item.price))} />}
    </Card>
  );
}
