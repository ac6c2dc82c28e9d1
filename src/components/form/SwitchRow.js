import { StyleSheet, Switch } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/layout';
import palette from '../../constants/palette';
import AppText from '../AppText';
import Row from '../Row';
import Touchable from '../Touchable';

export default function SwitchRow({ label, hint, value, onChange, error, disabled = false }) {
  const caption = error ?? hint;
  return (
    <Row gap={SPACE.md}>
      <Touchable role="none" tabIndex={-1} disabled={disabled} onPress={() => onChange(!value)} style={styles.labels}>
        <AppText variant="strong">{label}</AppText>
        {caption ? (
          <AppText variant="caption" color={error ? 'danger' : 'secondary'}>
            {caption}
          </AppText>
        ) : null}
      </Touchable>
      <Switch
        aria-label={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: palette.fieldEdge, true: palette.brand }}
        thumbColor={palette.onBrand}
        activeThumbColor={palette.onBrand}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 2 },
});
