import FilteredTextBox from './FilteredTextBox';

const PHONE_CHARACTER = /[\d\s()+./-]/;

export default function PhoneInput(props) {
  return <FilteredTextBox allowedCharacter={PHONE_CHARACTER} inputMode="tel" autoComplete="off" {...props} />;
}
