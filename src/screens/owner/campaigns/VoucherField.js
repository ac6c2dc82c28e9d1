import { canAnnounceVoucher } from '@bluebell/functions/domain/campaigns/campaignRecord';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import Field from '../../../components/form/Field';
import SelectInput from '../../../components/form/SelectInput';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { VOUCHERS_QUERY } from '../../../services/queries/catalog';

const MAX_LISTED_VOUCHERS = 200;

export default function VoucherField({ selectedVoucher }) {
  const { today, formatMoney } = useSalon();
  const { data: vouchers = [] } = useLiveQuery({ ...VOUCHERS_QUERY, limit: MAX_LISTED_VOUCHERS });
  const otherVouchers = vouchers.filter(
    (voucher) => voucher.id !== selectedVoucher?.id && canAnnounceVoucher(voucher, today),
  );

  function toOption({ id, code, type, value, endsAt }) {
    const discountText = type === 'percent' ? `${value}% off` : `${formatMoney(value)} off`;
    return {
      value: id,
      label: code,
      caption: joinCaption(discountText, endsAt && `until ${formatDay(endsAt)}`),
      icon: 'pricetag',
      hue: 'pink',
    };
  }

  return (
    <Field
      name="voucherId"
      label="Voucher"
      placeholder="None"
      hint="Its uses show with the results."
      as={SelectInput}
      options={[selectedVoucher, ...otherVouchers].filter(Boolean).map(toOption)}
      emptyMessage="No voucher is running. Add one under Cards and vouchers."
      isClearable
    />
  );
}
