import { Pressable, StyleSheet } from 'react-native';
import useWriteBlockReason from '../hooks/useWriteBlockReason';

/**
 * The base of everything that can be tapped. `isWrite` marks a control that leads to a change: it is disabled
 * while offline, and while read-only unless `isAllowedWhenReadOnly`.
 */
export default function Touchable({
  isWrite = false,
  isAllowedWhenReadOnly,
  disabled,
  onPress,
  style,
  ...pressableProps
}) {
  const blockReason = useWriteBlockReason({ isAllowedWhenReadOnly });
  const isBlocked = isWrite && blockReason !== null;
  const isDisabled = Boolean(disabled) || isBlocked;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      accessibilityHint={isBlocked ? blockReason : undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
