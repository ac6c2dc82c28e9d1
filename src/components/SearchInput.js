import { StyleSheet } from 'react-native';
import palette from '../constants/palette';
import TextBox from './form/TextBox';
import IconButton from './IconButton';

export default function SearchInput({ label, value, onChange, ...textBoxProps }) {
  return (
    <TextBox
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChange={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            onPress={() => onChange('')}
            style={styles.clear}
          />
        ) : null
      }
      style={styles.box}
      {...textBoxProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: palette.card },
  clear: { marginRight: -10 },
});
