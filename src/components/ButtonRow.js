import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import Row from './Row';

/** Buttons that share a line equally, and wrap when it is too narrow. Four make two lines of two. */
export default function ButtonRow({ children }) {
  const buttons = Children.toArray(children).filter(Boolean);
  const cellStyle = [styles.cell, buttons.length === 4 && styles.halfCell];
  return (
    <Row gap={SPACE.md} align="stretch" wrap>
      {buttons.map((button) => (
        <View key={button.key} style={cellStyle}>
          {button}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 130 },
  halfCell: { flexBasis: '40%' },
});
