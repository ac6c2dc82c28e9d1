import { joinCaption } from '@bluebell/functions/domain/text';
import { sumBy } from 'remeda';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import MoneyCard from '../../../components/MoneyCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';

const sumStockValue = (products) => sumBy(products, (product) => product.stockValue);

export default function StockSummary({ products }) {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const formatKindValue = (kind) => formatMoney(sumStockValue(products.filter((product) => product.kind === kind)));

  return (
    <>
      <MoneyCard
        label="Stock value"
        value={formatMoney(sumStockValue(products))}
        caption={joinCaption(`${formatKindValue('retail')} retail`, `${formatKindValue('consumable')} consumables`)}
      />
      <ButtonRow>
        <Button label="Receive stock" isWrite onPress={() => openScreen('DeliveryForm')} />
        <Button label="Count stock" variant="secondary" isWrite onPress={() => openScreen('StockCountForm')} />
      </ButtonRow>
    </>
  );
}
