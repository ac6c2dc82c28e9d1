import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import Notice from '../../../components/Notice';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerAccountQuery, buildCustomerQuery } from '../../../services/queries/customers';

/** What the desk should know before a visit: the customer's alert, past no-shows and debt. */
export default function CustomerNotices({ customerId }) {
  const { formatMoney, hasPermission } = useSalon();
  const { data: customer } = useLiveQuery(buildCustomerQuery(customerId));
  const { data: account } = useLiveQuery(hasPermission('manageSales') && buildCustomerAccountQuery(customerId));
  const history = joinCaption(
    customer?.noShowCount > 0 && formatCount(customer.noShowCount, 'past no-show'),
    account?.debt > 0 && `Owes ${formatMoney(account.debt)}`,
  );
  return (
    <>
      {customer?.alert ? <Notice message={customer.alert} /> : null}
      {history ? <Notice hue="orange" icon="flag" message={history} /> : null}
    </>
  );
}
