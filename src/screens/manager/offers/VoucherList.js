import { getVoucherStatus } from '@bluebell/functions/domain/sale/voucher';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { VOUCHERS_QUERY } from '../../../services/queries/catalog';

const STATUS_BADGES = {
  active: { label: 'Active', hue: 'green' },
  not_started: { label: 'Not started', hue: 'orange' },
  expired: { label: 'Expired', hue: 'grey' },
  limit_reached: { label: 'Limit reached', hue: 'grey' },
  inactive: { label: 'Switched off', hue: 'grey' },
};

function describeDates({ startsAt, endsAt }, today) {
  if (startsAt > today) return `from ${formatDay(startsAt, 'd MMM yyyy')}`;
  return endsAt && `until ${formatDay(endsAt, 'd MMM yyyy')}`;
}

export default function VoucherList() {
  const { today, formatMoney } = useSalon();
  const { openScreen } = useAppNavigation();
  const vouchersQuery = usePagedQuery(VOUCHERS_QUERY);

  function renderVoucher(voucher) {
    const { id, code, type, value, used, maxUses, minSpend, isPromotion } = voucher;
    return (
      <ListRow
        icon={isPromotion ? 'flash' : 'pricetag'}
        hue={isPromotion ? 'orange' : 'green'}
        title={code}
        caption={joinCaption(
          isPromotion && 'Promotion',
          maxUses ? `${used} of ${maxUses} used` : `${used} used`,
          minSpend > 0 && `on ${formatMoney(minSpend)} or more`,
          describeDates(voucher, today),
        )}
        value={`${type === 'percent' ? `${value}%` : formatMoney(value)} off`}
        badge={STATUS_BADGES[getVoucherStatus(voucher, today)]}
        onPress={() => openScreen('VoucherForm', { id })}
      />
    );
  }

  const emptyState = {
    icon: 'pricetag',
    hue: 'green',
    title: 'No vouchers yet',
    message: 'A voucher is a code that takes money off. A promotion is one that the till offers by itself.',
    action: { label: 'Add a voucher', isWrite: true, onPress: () => openScreen('VoucherForm') },
  };
  return <RecordList query={vouchersQuery} renderRow={renderVoucher} empty={emptyState} />;
}
