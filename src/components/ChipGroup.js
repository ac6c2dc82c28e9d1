import { ScrollView, StyleSheet } from 'react-native';
import Chip from './Chip';
import Row from './Row';

/** One choice among `options`: `[{ value, label, icon }]`. It wraps, or scrolls sideways when `isScrollable`. */
export default function ChipGroup({ label, options, value, onChange, isScrollable = false }) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!isScrollable}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          aria-checked={optionValue === value}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
});
