import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import AmountRow from '../../../components/AmountRow';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { SPACE } from '../../../constants/layout';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { cartActions } from '../../../store/cartSlice';
import TipSheet from './TipSheet';
import useTill from './useTill';
import VoucherSheet from './VoucherSheet';

export default function CartTotals() {
  const dispatch = useDispatch();
  const { business, formatMoney } = useSalon();
  const { cart, preview } = useTill();
  const voucherSheet = useDisclosure();
  const tipSheet = useDisclosure();
  const { subtotal, manualDiscount, voucherDiscount, tax, coursePaid } = preview.totals;
  const removeVoucher = () => dispatch(cartActions.setVoucherCode(null));

  return (
    <Card gap={6} style={styles.card}>
      <AmountRow label="Subtotal" value={formatMoney(subtotal)} />
      {manualDiscount > 0 && <AmountRow label="Discount" value={formatMoney(-manualDiscount)} />}
      {cart.voucherCode ? (
        <AmountRow label="Voucher" value={voucherDiscount > 0 ? formatMoney(-voucherDiscount) : 'Does not apply'}>
          <Badge label={cart.voucherCode} hue={voucherDiscount > 0 ? 'green' : 'grey'} />
        </AmountRow>
      ) : null}
      {tax > 0 && <AmountRow label={business.tax?.isIncluded ? 'Includes tax' : 'Tax'} value={formatMoney(tax)} />}
      {coursePaid > 0 && <AmountRow label="Course session" value={formatMoney(-coursePaid)} />}
      {cart.tip && <AmountRow label="Tip" value={formatMoney(cart.tip.amount)} />}
      <AmountRow label="To pay" value={formatMoney(preview.amountToPay)} isTotal />
      <Row justify="space-between" wrap>
        {cart.voucherCode ? (
          <Button label="Remove voucher" icon="close-circle" variant="link" onPress={removeVoucher} />
        ) : (
          <Button label="Add voucher" icon="pricetag" variant="link" onPress={voucherSheet.open} />
        )}
        {(business.acceptsTips || cart.tip) && (
          <Button label={cart.tip ? 'Change tip' : 'Add tip'} icon="heart" variant="link" onPress={tipSheet.open} />
        )}
      </Row>
      {voucherSheet.isOpen && <VoucherSheet onClose={voucherSheet.close} />}
      {tipSheet.isOpen && <TipSheet onClose={tipSheet.close} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACE.xs },
});
