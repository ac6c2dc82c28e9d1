import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

// The blue and gray tints are nearly the page's color, so a notice needs an outline.
const OUTLINE_ALPHA_HEX = '33';

/** A tinted line of advice or warning. `action` is `{ label, onPress }` and any other Touchable props. */
export default function Notice({ message, hue = 'yellow', icon = 'alert-circle', action, style }) {
  const { label: actionLabel, ...actionProps } = action || {};
  const { color, tint } = palette.hues[hue];
  return (
    <Row
      role={hue === 'red' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: tint, borderColor: color + OUTLINE_ALPHA_HEX }, style]}
    >
      <Icon name={icon} size={18} color={hue} />
      <AppText variant="strong" color={hue} style={styles.message}>
        {message}
      </AppText>
      {actionLabel ? (
        <Touchable style={styles.action} {...actionProps}>
          <AppText variant="strong" color={hue} style={styles.actionLabel}>
            {actionLabel}
          </AppText>
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderWidth: 1, borderRadius: RADIUS.field },
  message: { flex: 1, paddingVertical: 10 },
  action: { paddingVertical: 14, paddingLeft: SPACE.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
