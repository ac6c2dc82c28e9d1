import { StyleSheet, Text } from 'react-native';
import { mapValues, pick } from 'remeda';
import palette from '../constants/palette';
import typography from '../constants/typography';

/** The colours that text and icons may take: a text token of the palette, or the name of a hue. */
export const FOREGROUND_COLORS = {
  ...pick(palette, ['text', 'secondary', 'muted', 'accent', 'brand', 'danger', 'success', 'onBrand', 'onNavyMuted']),
  ...mapValues(palette.hues, (hue) => hue.color),
};

export default function AppText({ variant = 'body', color = 'text', align, style, ...textProps }) {
  return <Text style={[variantStyles[variant], colorStyles[color], alignStyles[align], style]} {...textProps} />;
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(mapValues(FOREGROUND_COLORS, (color) => ({ color })));
const alignStyles = StyleSheet.create({ center: { textAlign: 'center' }, right: { textAlign: 'right' } });
