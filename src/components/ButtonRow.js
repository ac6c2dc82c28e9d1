import { Children, cloneElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../constants/layout';
import Row from './Row';

const MIN_BUTTON_WIDTH = 130;

/** Buttons that share a line equally, and wrap when it is too narrow. Four make two lines of two. */
export default function ButtonRow({ children }) {
  const buttons = Children.toArray(children).filter(Boolean);
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }, buttons.length === 4 && styles.halfCell];
  return (
    <Row gap={SPACE.md} align="stretch" wrap>
      {buttons.map((button) => (
        <View key={button.key} style={cellStyle}>
          {cloneElement(button, { style: [styles.button, button.props.style] })}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
  halfCell: { minWidth: '40%' },
});
