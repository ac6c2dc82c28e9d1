import { useContext, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import palette from '../../constants/palette';
import typography from '../../constants/typography';
import AppText from '../AppText';
import Icon from '../Icon';
import SheetShownContext from '../overlay/SheetShownContext';
import { getInputSurfaceStyle } from './inputSurface';

export default function TextBox({
  label,
  value,
  onChange,
  error,
  icon,
  prefix,
  suffix,
  trailing,
  onBlur,
  style,
  InputComponent = TextInput,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);

  // `autoFocus` acts on mount, when the sheet underneath still traps the focus, so it is repeated after presentation.
  const needsFocus = useContext(SheetShownContext) && inputProps.autoFocus;
  useEffect(() => {
    if (needsFocus) inputRef.current.focus();
  }, [needsFocus]);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[getInputSurfaceStyle({ error, isFocused }), style]}>
      {icon ? <Icon name={icon} /> : null}
      {prefix ? (
        <AppText variant="strong" color="secondary">
          {prefix}
        </AppText>
      ) : null}
      <InputComponent
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChangeText={(text) => onChange(text)}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        placeholderTextColor={palette.muted}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix ? <AppText color="secondary">{suffix}</AppText> : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The surface draws the focus ring, so the input has no outline of its own.
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    paddingVertical: 12,
    paddingHorizontal: 0,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top', ...Platform.select({ web: { fieldSizing: 'content' } }) },
});
