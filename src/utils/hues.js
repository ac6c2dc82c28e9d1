const DECORATIVE_HUES = ['blue', 'purple', 'pink', 'green', 'orange'];

/** Returns the same hue for the same text on every screen and device. */
export function pickHue(text) {
  const checksum = [...text].reduce((total, character) => total + character.codePointAt(0), 0);
  return DECORATIVE_HUES[checksum % DECORATIVE_HUES.length];
}
