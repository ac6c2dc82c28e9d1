import { getVoucherStatus } from '@bluebell/functions/domain/sale/voucher';
import { joinCaption } from '@bluebell/functions/domain/text';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import useAppNavigation from '../../../hooks/useAppNavigation';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { VOUCHERS_QUERY } from '../../../services/queries/catalog';
import { describeVoucherConditions, describeVoucherDiscount } from '../../../utils/voucherText';

const STATUS_BADGES = {
  active: { label: 'Active', hue: 'green' },
  not_started: { label: 'Not started', hue: 'orange' },
  expired: { label: 'Expired', hue: 'grey' },
  limit_reached: { label: 'Limit reached', hue: 'grey' },
  inactive: { label: 'Switched off', hue: 'grey' },
};

export default function VoucherList() {
  const { business, today } = useSalon();
  const { openScreen } = useAppNavigation();
  const vouchersQuery = usePagedQuery(VOUCHERS_QUERY);

  function renderVoucher(voucher) {
    const { id, code, used, maxUses, isPromotion } = voucher;
    return (
      <ListRow
        icon={isPromotion ? 'flash' : 'pricetag'}
        hue={isPromotion ? 'orange' : 'green'}
        title={code}
        caption={joinCaption(
          isPromotion && 'Promotion',
          maxUses ? `${used} of ${maxUses} used` : `${used} used`,
          describeVoucherConditions(voucher, business, today),
        )}
        value={describeVoucherDiscount(voucher, business)}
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
