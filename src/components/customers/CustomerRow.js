import { formatPhone } from '@bluebell/functions/domain/phone';
import useSalon from '../../hooks/useSalon';
import ListRow from '../ListRow';

export default function CustomerRow({ customer, ...rowProps }) {
  const { business } = useSalon();
  return (
    <ListRow
      avatarName={customer.name}
      title={customer.name}
      caption={formatPhone(customer.phone, business.country)}
      {...rowProps}
    />
  );
}
