import { StyleSheet, View } from 'react-native';
import palette from '../constants/palette';

export default function TintedSquare({ hue, size, children }) {
  const shape = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: palette.hues[hue].tint };
  return (
    <View style={[styles.square, shape]} aria-hidden>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center' },
});
