import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SPACE, TOUCH_TARGET } from '../constants/layout';
import palette from '../constants/palette';
import AppText, { FOREGROUND_COLORS } from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const COLOR_BY_VARIANT = {
  primary: 'onBrand',
  secondary: 'accent',
  danger: 'danger',
  link: 'accent',
  onBrand: 'brand',
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}) {
  const color = COLOR_BY_VARIANT[variant];
  const isSmall = isCompact || variant === 'link' || variant === 'onBrand';
  return (
    <Touchable
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, isSmall && styles.compact, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={FOREGROUND_COLORS[color]} aria-hidden />}
      {icon && !isBusy ? <Icon name={icon} color={color} /> : null}
      <AppText variant={isSmall ? 'strong' : 'button'} color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.control },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.brand, boxShadow: SHADOW.button },
  secondary: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.brandSoft },
  danger: { backgroundColor: palette.hues.red.tint },
  link: { minWidth: TOUCH_TARGET, paddingHorizontal: 0 },
  onBrand: { backgroundColor: palette.onBrand, borderRadius: RADIUS.pill },
});
