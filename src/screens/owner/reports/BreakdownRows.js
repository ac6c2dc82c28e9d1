import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { getPercentChange } from '@bluebell/functions/domain/reports/figures';
import { joinCaption } from '@bluebell/functions/domain/text';
import { StyleSheet, View } from 'react-native';
import AmountRow from '../../../components/AmountRow';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import Stack from '../../../components/Stack';
import Touchable from '../../../components/Touchable';
import { SPACE, TOUCH_TARGET } from '../../../constants/layout';
import useSalon from '../../../hooks/useSalon';
import { describeCardPaid, describeChange } from './reportText';

/** Amounts with bars in proportion to the largest. A row may have `qty`, `cardPaid` and `previousAmount`. */
export default function BreakdownRows({ rows, onOpen }) {
  const { business, formatMoney } = useSalon();
  const largestAmount = Math.max(1, ...rows.map((row) => row.amount));
  const hasPreviousAmounts = rows.some((row) => row.previousAmount);

  function renderRow({ id, label, amount, qty, cardPaid, previousAmount, route }) {
    const hasComparison = hasPreviousAmounts && (amount !== 0 || previousAmount !== 0);
    const caption = joinCaption(
      qty && `${formatQuantity(qty)} sold`,
      cardPaid && describeCardPaid({ amount, cardPaid }, business),
      hasComparison && describeChange(getPercentChange(amount, previousAmount), formatMoney(previousAmount)),
    );
    return (
      <Touchable key={id} onPress={() => onOpen(route)} style={styles.row}>
        <AmountRow label={label} value={formatMoney(amount)} />
        <View aria-hidden>
          <ProgressBar fraction={amount / largestAmount} />
        </View>
        {caption ? (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        ) : null}
      </Touchable>
    );
  }

  return <Stack>{rows.map(renderRow)}</Stack>;
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: SPACE.xs },
});
