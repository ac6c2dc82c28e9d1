import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { FIELD_HEIGHT } from '../../constants/layout';
import palette from '../../constants/palette';
import typography from '../../constants/typography';
import useDisclosure from '../../hooks/useDisclosure';
import Button from '../Button';
import Sheet from '../overlay/Sheet';
import InputButton from './InputButton';
import { getInputSurfaceStyle } from './inputSurface';

/** The platform's own picker, for a short list of `options` of which one is always chosen. */
export default function PickerInput({ label, value, onChange, options, error }) {
  const sheet = useDisclosure();
  const picker = (
    <Picker
      aria-label={label}
      mode="dropdown"
      selectedValue={String(value)}
      // The web returns every value as a string, so the option is found by its index.
      onValueChange={(_value, index) => onChange(options[index].value)}
      dropdownIconColor={palette.secondary}
      style={Platform.OS !== 'ios' && styles.dropdown}
    >
      {options.map((option) => (
        <Picker.Item key={String(option.value)} label={option.label} value={String(option.value)} />
      ))}
    </Picker>
  );
  if (Platform.OS !== 'ios') return <View style={getInputSurfaceStyle({ error })}>{picker}</View>;

  // iOS draws a tall wheel, which belongs in a sheet.
  return (
    <>
      <InputButton
        label={label}
        text={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close} footer={<Button label="Done" onPress={sheet.close} />}>
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dropdown: {
    ...typography.input,
    fontFamily: 'System',
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_HEIGHT - 2,
    borderWidth: 0,
    color: palette.text,
    backgroundColor: palette.inset,
  },
});
