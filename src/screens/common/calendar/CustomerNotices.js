import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerAccountQuery, buildCustomerQuery } from '../../../services/queries/customers';

/** What the desk should know before a visit: the customer's alert, past no-shows and debt. */
export default function CustomerNotices({ customerId }) {
  const { formatMoney, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const { data: customer } = useLiveQuery(buildCustomerQuery(customerId));
  const { data: account } = useLiveQuery(hasPermission('manageSales') && buildCustomerAccountQuery(customerId));
  const hasDebt = account?.debt > 0;
  const history = joinCaption(
    customer?.noShowCount > 0 && formatCount(customer.noShowCount, 'past no-show'),
    hasDebt && `Owes ${formatMoney(account.debt)}`,
  );
  const collectAction = { label: 'Collect', isWrite: true, onPress: () => openScreen('CollectDebt', { customerId }) };
  return (
    <>
      {customer?.alert ? <Notice message={customer.alert} /> : null}
      {history ? <Notice hue="orange" icon="flag" message={history} action={hasDebt && collectAction} /> : null}
    </>
  );
}
