import { joinCaption } from '@bluebell/functions/domain/text';
import { sumBy } from 'remeda';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Grid from '../../../components/Grid';
import MoneyCard from '../../../components/MoneyCard';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useIsWide from '../../../hooks/useIsWide';
import useSalon from '../../../hooks/useSalon';

const sumStockValue = (products) => sumBy(products, (product) => product.stockValue);

export default function StockSummary({ products }) {
  const { formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const isWide = useIsWide();
  const ButtonGroup = isWide ? Stack : ButtonRow;
  const formatKindValue = (kind) => formatMoney(sumStockValue(products.filter((product) => product.kind === kind)));

  return (
    <Grid columns={isWide ? 2 : 1}>
      <MoneyCard
        label="Stock value"
        value={formatMoney(sumStockValue(products))}
        caption={joinCaption(`${formatKindValue('retail')} retail`, `${formatKindValue('consumable')} consumables`)}
      />
      <ButtonGroup>
        <Button
          label="Receive stock"
          variant={isWide ? 'secondary' : 'primary'}
          isWrite
          onPress={() => openScreen('DeliveryForm')}
        />
        <Button label="Count stock" variant="secondary" isWrite onPress={() => openScreen('StockCountForm')} />
      </ButtonGroup>
    </Grid>
  );
}
