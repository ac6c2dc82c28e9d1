import { StyleSheet, View } from 'react-native';

/** On the web, gestures attach to their own elements and need no root, so the library can load with its screens. */
export default function GestureRoot({ style, children }) {
  return <View style={[styles.root, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
