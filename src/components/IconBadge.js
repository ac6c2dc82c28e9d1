import Icon from './Icon';
import TintedSquare from './TintedSquare';

export default function IconBadge({ icon, hue = 'blue', size = 40 }) {
  return (
    <TintedSquare hue={hue} size={size}>
      <Icon name={icon} size={size / 2} color={hue} />
    </TintedSquare>
  );
}
