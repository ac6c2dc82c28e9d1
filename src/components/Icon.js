import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { FOREGROUND_COLORS } from './AppText';

/** `name` is an Ionicons name without its `-outline` suffix. */
function Icon({ name, size = 20, color = 'secondary', isFilled = false }) {
  return (
    <Ionicons name={isFilled ? name : `${name}-outline`} size={size} color={FOREGROUND_COLORS[color]} aria-hidden />
  );
}

export default memo(Icon);
