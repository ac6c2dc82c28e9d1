import { negate } from '@bluebell/functions/domain/money/arithmetic';
import { formatQuantity } from '@bluebell/functions/domain/quantity';
import { View } from 'react-native';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import useSalon from '../../../hooks/useSalon';
import { describeChange } from './reportText';

export default function FigureLines({ lines, onOpen }) {
  const { formatMoney } = useSalon();
  const hasPreviousValues = lines.some((line) => line.previousValue);

  function renderLine({ key, label, value, previousValue, percentChange, isCount, isDeducted, isTotal, route }) {
    const formatValue = isCount ? formatQuantity : formatMoney;
    const previousText = formatValue(isDeducted ? negate(previousValue) : previousValue);
    const hasComparison = hasPreviousValues && (value !== 0 || previousValue !== 0);
    return (
      <View key={key}>
        {isTotal && <Divider />}
        <ListRow
          title={label}
          caption={hasComparison && describeChange(percentChange, previousText)}
          value={formatValue(value)}
          valueColor={isTotal ? 'accent' : 'text'}
          onPress={route && (() => onOpen(route))}
        />
      </View>
    );
  }

  return <View>{lines.map(renderLine)}</View>;
}
