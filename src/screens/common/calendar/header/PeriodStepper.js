import { StyleSheet } from 'react-native';
import AppText from '../../../../components/AppText';
import IconButton from '../../../../components/IconButton';
import Row from '../../../../components/Row';
import Touchable from '../../../../components/Touchable';
import { RADIUS, TOUCH_TARGET } from '../../../../constants/layout';
import palette from '../../../../constants/palette';

export default function PeriodStepper({ view, onStep, onToday }) {
  const buttonProps = { variant: 'plain', color: 'onBrand' };
  return (
    <Row gap={0} justify="space-between" style={styles.track}>
      <IconButton icon="chevron-back" label={`Previous ${view}`} onPress={() => onStep(-1)} {...buttonProps} />
      <Touchable onPress={onToday} style={styles.today}>
        <AppText variant="strong" color="onBrand">
          {view === 'week' ? 'This week' : 'Today'}
        </AppText>
      </Touchable>
      <IconButton icon="chevron-forward" label={`Next ${view}`} onPress={() => onStep(1)} {...buttonProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.brandDeep },
  today: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
