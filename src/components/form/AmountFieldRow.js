import { getCurrencyDecimals } from '@bluebell/functions/domain/money/currency';
import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';
import useSalon from '../../hooks/useSalon';
import Row from '../Row';

// A currency without decimals has longer amounts: ten digits of đồng, against six of dollars and cents.
const MIN_WIDTH_WITH_DECIMALS = 116;
const MIN_WIDTH_WITHOUT_DECIMALS = 176;

/** Fields side by side while an amount of the business's currency fits in each, and otherwise one under another. */
export default function AmountFieldRow({ children }) {
  const { currency } = useSalon().business;
  const { fontScale } = useWindowDimensions();
  const minWidth = getCurrencyDecimals(currency) > 0 ? MIN_WIDTH_WITH_DECIMALS : MIN_WIDTH_WITHOUT_DECIMALS;
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale };
  return (
    <Row wrap align="flex-start">
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </Row>
  );
}
