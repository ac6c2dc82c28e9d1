import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import FigureRow from '../../../components/FigureRow';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerAccountQuery } from '../../../services/queries/customers';
import CustomerCards from '../../manager/cards/CustomerCards';

export default function CustomerSummary({ customer }) {
  const { formatMoney, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const canSeeMoney = hasPermission('manageSales');
  const { data: account } = useLiveQuery(canSeeMoney && buildCustomerAccountQuery(customer.id));

  const hasDebt = account?.debt > 0;
  const formatBalance = (amount = 0) => (account === undefined ? '–' : formatMoney(amount));
  const openForCustomer = (routeName) => openScreen(routeName, { customerId: customer.id });
  const moneyFigures = [
    { label: 'Spent', value: formatBalance(account?.totalSpent) },
    {
      label: 'Debt',
      value: formatBalance(account?.debt),
      color: hasDebt ? 'danger' : 'text',
      onPress: () => openForCustomer('DebtStatement'),
    },
  ];

  return (
    <>
      <FigureRow
        figures={[
          { label: 'Visits', value: customer.visitCount },
          ...(canSeeMoney ? moneyFigures : [{ label: 'No-shows', value: customer.noShowCount }]),
        ]}
      />
      <ButtonRow>
        <Button label="Book" icon="calendar" isWrite onPress={() => openForCustomer('AppointmentForm')} />
        {canSeeMoney && (
          <Button
            label="New sale"
            icon="cart"
            variant="secondary"
            isWrite
            onPress={() => openForCustomer('Checkout')}
          />
        )}
        {hasDebt && (
          <Button
            label="Collect debt"
            icon="wallet"
            variant="secondary"
            isWrite
            onPress={() => openForCustomer('CollectDebt')}
          />
        )}
      </ButtonRow>
      {canSeeMoney && <CustomerCards customerId={customer.id} />}
    </>
  );
}
