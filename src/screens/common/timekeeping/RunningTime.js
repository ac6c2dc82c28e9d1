import { SECOND_MS } from '@bluebell/functions/domain/time/durations';
import { formatMinuteOfDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import useNow from '../../../hooks/useNow';

export default function RunningTime({ since }) {
  const now = useNow(SECOND_MS);
  const totalSeconds = Math.max(0, Math.floor((now - since) / SECOND_MS));
  const secondsText = String(totalSeconds % 60).padStart(2, '0');
  return (
    <AppText variant="title" role="timer" style={styles.digits}>
      {`${formatMinuteOfDay(Math.floor(totalSeconds / 60))}:${secondsText}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
