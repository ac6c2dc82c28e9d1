import { useRef } from 'react';
import { Dimensions } from 'react-native';
import Chip from './Chip';
import ChipRow from './ChipRow';

// The page's and a card's padding on both sides.
const MAX_ROW_INSET = 64;

/** One choice among `options`: `[{ value, label, icon }]`. */
export default function ChipGroup({ label, options, value, onChange, isScrollable }) {
  const scrollViewRef = useRef(null);

  function scrollChipIntoView({ nativeEvent: { layout } }) {
    const overflow = layout.x + layout.width - (Dimensions.get('window').width - MAX_ROW_INSET);
    if (overflow > 0) scrollViewRef.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable} scrollViewRef={scrollViewRef}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          aria-checked={optionValue === value}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          onLayout={isScrollable && optionValue === value ? scrollChipIntoView : undefined}
          {...chipProps}
        />
      ))}
    </ChipRow>
  );
}
