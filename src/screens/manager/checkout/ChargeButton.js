import { joinCaption } from '@bluebell/functions/domain/text';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import useSalon from '../../../hooks/useSalon';
import { getRefusalMessage } from '../../../utils/refusalMessage';
import useTill from './useTill';

function getChargeLabel({ amountToPay, sale }, formatMoney) {
  const debt = sale?.debt ?? 0;
  if (amountToPay === 0) return 'Complete sale';
  if (debt === amountToPay) return `Leave ${formatMoney(debt)} as debt`;
  return joinCaption(
    `Charge ${formatMoney(amountToPay - debt)}`,
    debt > 0 && `${formatMoney(debt)} as debt`,
    sale?.change > 0 && `${formatMoney(sale.change)} change`,
  );
}

/** The till's main button, under the reason why the cart cannot be charged, if there is one. */
export default function ChargeButton() {
  const { business, formatMoney } = useSalon();
  const { preview, isLoading, isCharging, chargeCart } = useTill();
  return (
    <>
      {preview.refusal && !isLoading && <Notice message={getRefusalMessage(preview.refusal, business)} />}
      <Button
        label={getChargeLabel(preview, formatMoney)}
        isWrite
        isBusy={isCharging}
        disabled={isLoading || !preview.sale}
        onPress={() => chargeCart(preview)}
      />
    </>
  );
}
