import { StyleSheet } from 'react-native';
import { SPACE } from '../constants/layout';
import palette from '../constants/palette';
import AppText from './AppText';
import Row from './Row';

/** One line of a sum. `isTotal` puts it under a rule, in blue; `children` follow the label. */
export default function AmountRow({ label, value, color, isTotal = false, children }) {
  return (
    <Row wrap justify="flex-end" style={isTotal && styles.total}>
      <Row wrap style={styles.label}>
        <AppText variant={isTotal ? 'rowTitle' : 'body'} color={isTotal ? 'text' : 'secondary'}>
          {label}
        </AppText>
        {children}
      </Row>
      <AppText variant={isTotal ? 'title' : 'strong'} color={color ?? (isTotal ? 'accent' : 'text')}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // An amount that would squeeze the label moves below it.
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  total: { paddingTop: SPACE.sm, borderTopWidth: 1, borderTopColor: palette.divider },
});
