import { StyleSheet, View } from 'react-native';
import palette from '../constants/palette';
import Icon from './Icon';

export default function BrandMark({ size = 40 }) {
  return (
    <View style={[styles.mark, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name="notifications" size={size * 0.55} color="onBrand" isFilled />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.brand },
});
