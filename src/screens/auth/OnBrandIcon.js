import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { RADIUS } from '../../constants/layout';
import palette from '../../constants/palette';

/** A blue icon in a white square, for blue surfaces. */
export default function OnBrandIcon(iconProps) {
  return (
    <View style={styles.square}>
      <Icon size={24} color="brand" {...iconProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: palette.onBrand,
  },
});
