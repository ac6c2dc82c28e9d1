import { StyleSheet, View } from 'react-native';
import palette from '../constants/palette';

export default function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: palette.divider },
});
