import { formatBirthday } from '@bluebell/functions/domain/customers/birthday';
import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { formatPhone } from '@bluebell/functions/domain/phone';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay, formatDuration } from '@bluebell/functions/domain/time/timeText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useSalon from '../../../hooks/useSalon';
import { IMPORT_KIND_DISPLAY } from './importKinds';

const SAMPLE_SIZE = 20;

const DESCRIBE_BY_KIND = {
  customers: ({ phone, email, birthday, marketingOptIn, debt }, business) => ({
    caption: joinCaption(
      formatPhone(phone, business.country),
      email,
      birthday && formatBirthday(birthday),
      marketingOptIn && 'agrees to offers',
    ),
    value: debt > 0 && formatMoney(debt, business),
    valueColor: 'danger',
  }),
  services: ({ category, durationMin, price }, business) => ({
    caption: joinCaption(category, formatDuration(durationMin)),
    value: formatMoney(price, business),
  }),
  products: ({ sku, stock, unit, price }, business) => ({
    caption: joinCaption(sku, `${formatQuantity(stock, unit)} in stock`),
    value: formatMoney(price, business),
  }),
  cards: ({ customerId, code, expiresAt, sessionsLeft, balance }, business, getCustomerName) => ({
    caption: joinCaption(
      customerId ? getCustomerName(customerId) : code,
      expiresAt ? `valid through ${formatDay(expiresAt)}` : 'never expires',
    ),
    value: sessionsLeft ? `${sessionsLeft} left` : formatMoney(balance, business),
  }),
};

export default function SampleRowsCard({ kind, rows }) {
  const { business } = useSalon();
  const { getName } = useCustomerDirectory();
  const { icon, hue } = IMPORT_KIND_DISPLAY[kind];
  return (
    <ListCard title={rows.length > SAMPLE_SIZE ? `The first ${SAMPLE_SIZE} rows` : 'Rows to import'}>
      {rows.slice(0, SAMPLE_SIZE).map(({ fingerprint, fields }) => (
        <ListRow
          key={fingerprint}
          icon={icon}
          hue={hue}
          title={fields.name}
          {...DESCRIBE_BY_KIND[kind](fields, business, getName)}
        />
      ))}
    </ListCard>
  );
}
