import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import palette from '../constants/palette';

/** The faint disc on blue surfaces. Its parent must hide overflow. */
export default function CornerDisc() {
  return <View style={styles.disc} />;
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: -70,
    right: -40,
    width: 170,
    height: 170,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.disc,
  },
});
