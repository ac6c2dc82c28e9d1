import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { RADIUS, SPACE } from '../../../constants/layout';
import palette from '../../../constants/palette';

const MODE_DISPLAY = {
  cash: { label: 'Cash', icon: 'cash' },
  card: { label: 'Card', icon: 'card' },
  transfer: { label: 'Transfer', icon: 'swap-horizontal' },
  prepaid: { label: 'Prepaid', icon: 'wallet' },
  split: { label: 'Split', icon: 'git-branch' },
};

export default function PaymentModes({ value, onChange }) {
  return (
    <Row role="radiogroup" aria-label="Payment method" gap={6}>
      {Object.entries(MODE_DISPLAY).map(([mode, { label, icon }]) => {
        const isSelected = mode === value;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            style={[styles.mode, isSelected && styles.selected]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  mode: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.hues.blue.tint },
  label: { fontSize: 12 },
});
