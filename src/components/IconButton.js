import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../constants/layout';
import palette from '../constants/palette';
import { FOREGROUND_COLORS } from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const COLOR_BY_VARIANT = { card: 'accent', plain: 'secondary', tinted: 'accent', onBrand: 'onBrand' };

export default function IconButton({
  icon,
  label,
  variant = 'card',
  color = COLOR_BY_VARIANT[variant],
  isBusy = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} disabled={isBusy} style={[styles.button, styles[variant], style]} {...touchableProps}>
      {isBusy ? (
        <ActivityIndicator color={FOREGROUND_COLORS[color]} aria-hidden />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  card: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.cardEdge },
  tinted: { backgroundColor: palette.hues.blue.tint },
  onBrand: { backgroundColor: palette.brandDeep },
});
