import { joinBirthday, splitBirthday } from '@bluebell/functions/domain/customers/birthday';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet, View } from 'react-native';
import { range } from 'remeda';
import FilteredTextBox from '../../../components/form/FilteredTextBox';
import PickerInput from '../../../components/form/PickerInput';
import Row from '../../../components/Row';

const toTwoDigits = (number) => String(number).padStart(2, '0');

const NO_PARTS = { year: '', month: '', dayOfMonth: '' };
const DAY_OPTIONS = [
  { value: '', label: 'Day' },
  ...range(1, 32).map((day) => ({ value: toTwoDigits(day), label: String(day) })),
];
const MONTH_OPTIONS = [
  { value: '', label: 'Month' },
  ...range(1, 13)
    .map(toTwoDigits)
    .map((month) => ({ value: month, label: formatDay(`2000-${month}-01`, 'MMM') })),
];

/** Day, month and an optional year. A date picker cannot leave the year out. */
export default function BirthdayInput({ value, onChange, error }) {
  const parts = value ? splitBirthday(value) : NO_PARTS;

  function bindPart(partName) {
    function handleChange(partValue) {
      const changedParts = { ...parts, [partName]: partValue };
      onChange(Object.values(changedParts).some(Boolean) ? joinBirthday(changedParts) : null);
    }
    return { value: parts[partName], onChange: handleChange, error };
  }

  return (
    <Row>
      <View style={styles.picker}>
        <PickerInput label="Day of birth" options={DAY_OPTIONS} {...bindPart('dayOfMonth')} />
      </View>
      <View style={styles.picker}>
        <PickerInput label="Month of birth" options={MONTH_OPTIONS} {...bindPart('month')} />
      </View>
      <FilteredTextBox
        label="Year of birth"
        placeholder="Year"
        allowedCharacter={/\d/}
        inputMode="numeric"
        maxLength={4}
        style={styles.year}
        {...bindPart('year')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  year: { width: 76, paddingRight: 0 },
});
