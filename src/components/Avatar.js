import { pickHue } from '../utils/hues';
import AppText from './AppText';
import TintedSquare from './TintedSquare';

export function getInitials(name) {
  const initials = name
    .normalize()
    .trim()
    .split(/\s+/)
    .map(([firstCharacter]) => firstCharacter);
  return (initials.length > 2 ? [initials.at(-2), initials.at(-1)] : initials).join('').toUpperCase();
}

export default function Avatar({ name, size = 40, hue = pickHue(name) }) {
  return (
    <TintedSquare hue={hue} size={size}>
      <AppText variant="label" color={hue} allowFontScaling={false} style={{ fontSize: size * 0.38 }}>
        {getInitials(name)}
      </AppText>
    </TintedSquare>
  );
}
