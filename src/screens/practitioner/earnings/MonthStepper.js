import { addMonths, getMonth } from '@bluebell/functions/domain/time/days';
import { formatMonth } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import useSalon from '../../../hooks/useSalon';

/** Goes as far as next month, which takes the late changes once the running month is paid. */
export default function MonthStepper({ month, onChange }) {
  const { today } = useSalon();
  return (
    <Row justify="space-between" style={styles.row}>
      <IconButton icon="chevron-back" label="Previous month" onPress={() => onChange(addMonths(month, -1))} />
      <AppText variant="section" aria-live="polite">
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={month > getMonth(today)}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center', width: '100%', maxWidth: 400 },
});
