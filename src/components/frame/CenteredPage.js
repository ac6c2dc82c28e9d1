import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/layout';
import palette from '../../constants/palette';
import Stack from '../Stack';

/** A page with no header, for the states in which there is no screen to show. */
export default function CenteredPage({ children }) {
  return (
    <View style={styles.page}>
      <Stack style={styles.content}>{children}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg, backgroundColor: palette.page },
  content: { width: '100%', maxWidth: 440 },
});
