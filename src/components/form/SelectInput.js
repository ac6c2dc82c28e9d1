import useDisclosure from '../../hooks/useDisclosure';
import OptionSheet from '../overlay/OptionSheet';
import InputButton from './InputButton';

/** Chooses among many `options` in a searchable sheet. With `isMultiple`, `value` is an array. */
export default function SelectInput({
  label,
  value,
  onChange,
  options,
  isMultiple = false,
  isClearable = false,
  emptyMessage,
  ...buttonProps
}) {
  const sheet = useDisclosure();
  const selectedValues = isMultiple ? value : [value];
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  function toggleValue(toggledValue) {
    onChange(value.includes(toggledValue) ? value.filter((item) => item !== toggledValue) : [...value, toggledValue]);
  }

  return (
    <>
      <InputButton
        label={label}
        text={selectedLabels.join(', ')}
        onPress={sheet.open}
        onClear={isClearable && (() => onChange(isMultiple ? [] : null))}
        {...buttonProps}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValues={selectedValues}
          isMultiple={isMultiple}
          emptyMessage={emptyMessage}
          onSelect={isMultiple ? toggleValue : onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
