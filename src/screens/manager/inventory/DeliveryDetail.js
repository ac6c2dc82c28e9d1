import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fact from '../../../components/Fact';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import MoneyCard from '../../../components/MoneyCard';
import Notice from '../../../components/Notice';
import { ACCOUNT_LABELS } from '../../../constants/moneyLabels';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useStaff } from '../../../hooks/useCatalog';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import VoidDeliverySheet from './VoidDeliverySheet';

export default function DeliveryDetail({ delivery }) {
  const { business, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const staff = useStaff();
  const voidSheet = useDisclosure();
  const { account, voided } = delivery;

  return (
    <Screen title="Delivery" subtitle={formatDateTime(delivery.at, business.timezone)} isNarrow>
      {voided ? (
        <Notice
          icon="ban"
          message={joinCaption(
            `Voided ${formatDateTime(voided.at, business.timezone)}`,
            staff.byId[voided.byStaffId]?.name,
            voided.reason,
          )}
        />
      ) : null}
      <MoneyCard
        label="Total cost"
        value={formatMoney(delivery.totalCost)}
        caption={account ? `Paid from the ${ACCOUNT_LABELS[account].toLowerCase()}` : 'Not recorded as an expense'}
      />
      <Card>
        <Grid columns={2}>
          <Fact label="Supplier" value={delivery.supplier} />
          <Fact label="Received by" value={staff.byId[delivery.byStaffId]?.name} />
        </Grid>
        {delivery.note ? <Fact label="Note" value={delivery.note} /> : null}
      </Card>
      <ListCard title="Products">
        {delivery.lines.map((line, index) => (
          <ListRow
            key={index}
            icon="cube"
            hue="orange"
            title={line.name}
            caption={`${formatQuantity(line.qty, line.unit)} received`}
            value={formatMoney(line.totalCost)}
            onPress={() => openScreen('Product', { id: line.productId })}
          />
        ))}
      </ListCard>
      {!voided && <Button label="Void delivery" icon="ban" variant="danger" isWrite onPress={voidSheet.open} />}
      {voidSheet.isOpen && <VoidDeliverySheet delivery={delivery} onClose={voidSheet.close} />}
    </Screen>
  );
}
