import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import { hideToast } from '../../store/feedback';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../Row';
import Touchable from '../Touchable';

// Clears the tab bar and a screen's main button.
const BOTTOM_OFFSET = 88;

export default function Toast({ message, isError, action }) {
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function handleActionPress() {
    hideToast();
    action.onPress();
  }

  return (
    <View style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Row role={isError ? 'alert' : 'status'} style={[styles.toast, !action && styles.passive]}>
        <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} color="onBrand" />
        <AppText variant="strong" color="onBrand" style={styles.message}>
          {message}
        </AppText>
        {action ? (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <AppText variant="strong" color="onBrand" style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        ) : null}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    zIndex: 2,
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { maxWidth: '100%', paddingHorizontal: SPACE.lg, borderRadius: RADIUS.button, backgroundColor: palette.navy },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 440, paddingVertical: 14 },
  action: { paddingVertical: 14, paddingLeft: SPACE.md },
  actionLabel: { textDecorationLine: 'underline' },
});
