import { useState } from 'react';
import { View } from 'react-native';
import palette, { IS_DARK } from '../../constants/palette';
import typography from '../../constants/typography';
import { getInputSurfaceStyle } from './inputSurface';

/** The browser's own `date` or `time` input, since the phones' picker has no web implementation. */
export default function BrowserDateTimeInput({ label, value, onChange, isClearable, error, ...inputProps }) {
  // While it is being typed, the input passes through blank and out-of-range values that must not be reported.
  const [draftText, setDraftText] = useState(null);

  function handleChange({ target }) {
    if (draftText !== null) setDraftText(target.value);
    if (target.value === '' ? isClearable : target.validity.valid) onChange(target.value || null);
  }

  return (
    <View style={getInputSurfaceStyle({ error, isFocused: draftText !== null })}>
      <input
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={draftText ?? value ?? ''}
        onChange={handleChange}
        onFocus={() => setDraftText(value ?? '')}
        onBlur={() => setDraftText(null)}
        style={inputStyle}
        {...inputProps}
      />
    </View>
  );
}

const inputStyle = {
  ...typography.input,
  flex: 1,
  minWidth: 0,
  padding: '11px 0',
  border: 0,
  outline: 0,
  background: 'transparent',
  color: palette.text,
  colorScheme: IS_DARK ? 'dark' : 'light',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};
