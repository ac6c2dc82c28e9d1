import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import Touchable from '../../../../components/Touchable';
import { RADIUS, TOUCH_TARGET } from '../../../../constants/layout';
import palette from '../../../../constants/palette';

/** Arrows around `label`, which is a button when there is an `onLabelPress`. */
export default function PeriodStepper({ view, label, onLabelPress, onStep }) {
  const LabelBox = onLabelPress ? Touchable : View;
  const buttonProps = { variant: 'plain', color: 'onBrand' };
  return (
    <Row gap={0} justify="space-between" style={styles.track}>
      <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => onStep(-1)} {...buttonProps} />
      <LabelBox onPress={onLabelPress} style={styles.label}>
        <AppText variant="strong" color="onBrand" align="center">
          {label}
        </AppText>
      </LabelBox>
      <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => onStep(1)} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.brandDeep },
  label: { flexShrink: 1, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
