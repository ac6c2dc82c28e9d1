import { getRefundableQty } from '@bluebell/functions/domain/refunds/refundLines';
import { joinCaption } from '@bluebell/functions/domain/text';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import SwitchField from '../../../components/form/SwitchField';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { SPACE } from '../../../constants/layout';
import useFormField from '../../../hooks/useFormField';
import useSalon from '../../../hooks/useSalon';

/** Edits the `qty` and `restock` under the form value `name`, for one invoice line. */
export default function RefundLineField({ name, line }) {
  const { formatMoney } = useSalon();
  const { value: qty, onChange } = useFormField(`${name}.qty`);
  const refundableQty = getRefundableQty(line);
  const caption = joinCaption(
    `${line.qty} for ${formatMoney(line.total)}`,
    line.refundedQty > 0 && `${line.refundedQty} already refunded`,
    line.courseCardId && 'course session',
    line.kind === 'card' && 'only the unused part',
  );

  const stepper = (
    <Row gap={SPACE.xs}>
      <IconButton
        icon="remove"
        label={`Refund less of ${line.name}`}
        variant="tinted"
        disabled={qty === 0}
        onPress={() => onChange(Math.ceil(qty) - 1)}
      />
      <AppText variant="section" align="center" style={styles.quantity}>
        {qty}
      </AppText>
      <IconButton
        icon="add"
        label={`Refund more of ${line.name}`}
        variant="tinted"
        disabled={qty >= refundableQty}
        onPress={() => onChange(Math.min(qty + 1, refundableQty))}
      />
    </Row>
  );

  return (
    <>
      <ListRow title={line.name} caption={caption} trailing={stepper} />
      {line.kind === 'product' && qty > 0 && <SwitchField name={`${name}.restock`} label="Goes back on the shelf" />}
    </>
  );
}

const styles = StyleSheet.create({
  quantity: { minWidth: 28 },
});
