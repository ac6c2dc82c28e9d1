import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import Icon from './Icon';
import Touchable from './Touchable';

export const FLOATING_BUTTON_CLEARANCE = 88;

export default function FloatingButton({ icon = 'add', label, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={28} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.lg,
    bottom: SPACE.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: palette.brand,
    boxShadow: SHADOW.button,
  },
});
