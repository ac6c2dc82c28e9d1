import { formatBirthday } from '@bluebell/functions/domain/customers/birthday';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import CustomerInput from '../../../components/customers/CustomerInput';
import Field from '../../../components/form/Field';
import useFormField from '../../../hooks/useFormField';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildCustomerAccountQuery, buildCustomerQuery } from '../../../services/queries/customers';

/** A customer field whose hint has the details that distinguish two customers with the same name. */
export default function MergeCandidateField({ name, label }) {
  const { business, formatMoney } = useSalon();
  const { value: customerId } = useFormField(name);
  const { data: customer } = useLiveQuery(customerId && buildCustomerQuery(customerId));
  const { data: account } = useLiveQuery(customerId && buildCustomerAccountQuery(customerId));

  const hint =
    customer &&
    joinCaption(
      formatPhone(customer.phone, business.country),
      customer.email,
      customer.birthday && `born ${formatBirthday(customer.birthday)}`,
      formatCount(customer.visitCount, 'visit'),
      account?.debt > 0 && `owes ${formatMoney(account.debt)}`,
    );
  return <Field name={name} label={label} hint={hint} as={CustomerInput} canAdd={false} />;
}
