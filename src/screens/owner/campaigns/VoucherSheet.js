import { canAnnounceVoucher } from '@bluebell/functions/domain/campaigns/campaignRecord';
import { joinCaption } from '@bluebell/functions/domain/text';
import AppText from '../../../components/AppText';
import DividedRows from '../../../components/DividedRows';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import LoadMoreButton from '../../../components/LoadMoreButton';
import Sheet from '../../../components/overlay/Sheet';
import QueryView from '../../../components/QueryView';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { VOUCHERS_QUERY } from '../../../services/queries/catalog';
import { describeVoucherConditions, describeVoucherDiscount } from '../../../utils/voucherText';

/** Chooses among the vouchers that a campaign may announce, newest first. */
export default function VoucherSheet({ selectedId, onSelect, onClose }) {
  const { business, today } = useSalon();
  const vouchersQuery = usePagedQuery(VOUCHERS_QUERY);

  function selectVoucher(id) {
    onClose();
    onSelect(id);
  }

  function renderVoucher(voucher) {
    const { id, code } = voucher;
    const discountText = describeVoucherDiscount(voucher, business);
    return (
      <ListRow
        key={id}
        role="radio"
        aria-checked={id === selectedId}
        icon="pricetag"
        hue="pink"
        title={code}
        caption={joinCaption(discountText, describeVoucherConditions(voucher, business, today))}
        trailing={id === selectedId && <Icon name="checkmark-circle" size={24} color="accent" isFilled />}
        onPress={() => selectVoucher(id)}
      />
    );
  }

  function renderVouchers(vouchers) {
    const rows = vouchers.filter((voucher) => canAnnounceVoucher(voucher, today)).map(renderVoucher);
    if (rows.length > 0 || vouchersQuery.hasMore) return <DividedRows>{rows}</DividedRows>;
    return <AppText color="secondary">No voucher is running. Add one under Cards and vouchers.</AppText>;
  }

  return (
    <Sheet title="Voucher" onClose={onClose}>
      <QueryView query={vouchersQuery}>{renderVouchers}</QueryView>
      <LoadMoreButton query={vouchersQuery} />
    </Sheet>
  );
}
