import Chip from './Chip';
import ChipRow from './ChipRow';

/** One choice among `options`: `[{ value, label, icon }]`. */
export default function ChipGroup({ label, options, value, onChange, isScrollable }) {
  return (
    <ChipRow role="radiogroup" aria-label={label} isScrollable={isScrollable}>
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
    </ChipRow>
  );
}
