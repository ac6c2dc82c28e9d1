import { Pressable, StyleSheet } from 'react-native';
import useWriteBlockReason from '../hooks/useWriteBlockReason';

const CHECKABLE_ROLES = ['radio', 'checkbox'];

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

  // In a browser, Pressable answers Space only for buttons.
  function handleKeyDown(event) {
    if (event.key !== ' ' || isDisabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      accessibilityHint={isBlocked ? blockReason : undefined}
      onPress={() => onPress()}
      onKeyDown={CHECKABLE_ROLES.includes(pressableProps.role) ? handleKeyDown : undefined}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
