import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import Row from './Row';

/** Buttons that share a line equally, and wrap when it is too narrow. */
export default function ButtonRow({ children }) {
  return (
    <Row gap={SPACE.md} align="stretch" wrap>
      {Children.map(children, (child) => (child ? <View style={styles.cell}>{child}</View> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 130 },
});
