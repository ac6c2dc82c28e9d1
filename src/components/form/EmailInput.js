import TextBox from './TextBox';

export default function EmailInput(props) {
  return <TextBox inputMode="email" autoCapitalize="none" autoCorrect={false} autoComplete="off" {...props} />;
}
