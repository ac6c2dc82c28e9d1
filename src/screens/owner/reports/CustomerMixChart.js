import { DonutChart } from 'react-native-chart-kit/v2';
import { StyleSheet, View } from 'react-native';
import { sumBy } from 'remeda';
import { CHART_THEME } from '../../../components/charts/chartTheme';
import palette from '../../../constants/palette';

const WIDTH = 280;
const HEIGHT = 200;
const LEGEND = { reservedHeight: 30 };

export default function CustomerMixChart({ figures: { newCustomerCount, returningCustomerCount } }) {
  // Voiding a sale from before the range can make a count negative.
  const slices = [
    { label: 'New', count: Math.max(0, newCustomerCount), color: palette.accent },
    { label: 'Returning', count: Math.max(0, returningCustomerCount), color: palette.brandSoft },
  ];
  const totalCount = sumBy(slices, (slice) => slice.count);
  if (totalCount === 0) return null;

  const summary = `${Math.round((100 * slices[0].count) / totalCount)}% new`;
  return (
    <View style={styles.frame}>
      <DonutChart
        accessibilityLabel={`Chart of customers: ${summary}`}
        data={slices}
        valueKey="count"
        labelKey="label"
        colorKey="color"
        width={WIDTH}
        height={HEIGHT}
        theme={CHART_THEME}
        legend={LEGEND}
        centerLabel={summary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
});
