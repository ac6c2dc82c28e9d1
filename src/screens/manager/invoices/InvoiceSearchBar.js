import { StyleSheet, View } from 'react-native';
import PickerInput from '../../../components/form/PickerInput';
import Row from '../../../components/Row';
import SearchInput from '../../../components/SearchInput';

const MAX_NUMBER_LENGTH = 9;
const STATUS_OPTIONS = [
  { value: undefined, label: 'Any status' },
  { value: 'paid', label: 'Settled' },
  { value: 'partial', label: 'Owing' },
  { value: 'void', label: 'Void' },
];

/** A number identifies one invoice, so the status filter is hidden while one is typed. */
export default function InvoiceSearchBar({ numberText, status, onNumberChange, onStatusChange }) {
  return (
    <Row>
      <View style={styles.search}>
        <SearchInput
          label="Invoice number"
          placeholder="Number"
          inputMode="numeric"
          maxLength={MAX_NUMBER_LENGTH}
          value={numberText}
          onChange={(text) => onNumberChange(text.replace(/\D/g, ''))}
        />
      </View>
      {numberText === '' && (
        <View style={styles.status}>
          <PickerInput label="Status" options={STATUS_OPTIONS} value={status} onChange={onStatusChange} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  status: { width: 164 },
});
