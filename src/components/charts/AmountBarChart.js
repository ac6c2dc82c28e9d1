import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { SPACE } from '../../constants/layout';
import useSalon from '../../hooks/useSalon';
import { formatAxisDay, formatCompactAmount } from '../../utils/chartText';
import { CHART_THEME } from './chartTheme';

const HEIGHT = 200;
const MAX_LABELED_BAR_COUNT = 7;
const LABEL_PADDING_RATIO = 0.15;

/** Leaves room for a label beyond the longest bar on each side of zero. */
function getYDomain(amounts) {
  const min = Math.min(0, ...amounts);
  const max = Math.max(0, ...amounts);
  const padding = (max - min) * LABEL_PADDING_RATIO;
  return [min < 0 ? min - padding : 0, max > 0 ? max + padding : 0];
}

/**
 * Amounts in minor units over time. Each of `intervals` has a `fromDay` and the fields that `series`
 * (`[{ yKey, label, color }]`) names; `unit` is `day`, `week` or `month`. Other props go to chart-kit's BarChart.
 */
export default function AmountBarChart({ label, intervals, unit, series, ...chartProps }) {
  const { business } = useSalon();
  const [width, setWidth] = useState(0);
  const amounts = intervals.flatMap((interval) => series.map(({ yKey }) => interval[yKey]));
  const hasBarLabels = amounts.length <= MAX_LABELED_BAR_COUNT;
  const data = intervals.map((interval, index) => ({ ...interval, index }));

  return (
    <View
      style={[styles.frame, hasBarLabels && styles.withoutAxis]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={label}
          data={data}
          xKey="index"
          series={series}
          width={width}
          height={HEIGHT}
          theme={CHART_THEME}
          barRadius={8}
          yTickCount={4}
          yDomain={getYDomain(amounts)}
          showValuesOnTopOfBars={hasBarLabels}
          showYAxisLabels={!hasBarLabels}
          showHorizontalGridLines={!hasBarLabels}
          formatXLabel={(index) => formatAxisDay(intervals[index].fromDay, { unit, intervalCount: intervals.length })}
          formatYLabel={(amount) => formatCompactAmount(amount, business.currency)}
          {...chartProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, marginHorizontal: -SPACE.sm },
  // chart-kit reserves the width of the y-axis labels even when they are hidden.
  withoutAxis: { marginLeft: -36 },
});
