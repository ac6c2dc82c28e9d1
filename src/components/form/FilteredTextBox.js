import MaskInput from 'react-native-mask-input';
import TextBox from './TextBox';

/** Accepts only `allowedCharacter`. The mask inserts no separators, because that moves the caret during an edit. */
export default function FilteredTextBox({ allowedCharacter, ...textBoxProps }) {
  const createMask = (text = '') => Array.from(text, () => allowedCharacter);
  return <TextBox InputComponent={MaskInput} mask={createMask} maxLength={40} placeholder="" {...textBoxProps} />;
}
