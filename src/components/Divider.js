import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import palette from '../constants/palette';

function Divider() {
  return <View style={styles.divider} />;
}

export default memo(Divider);

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: palette.divider },
});
