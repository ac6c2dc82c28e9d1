import { isLongShift } from '@bluebell/functions/domain/timekeeping/shifts';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconBadge from '../../../components/IconBadge';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Stack from '../../../components/Stack';
import { SPACE } from '../../../constants/layout';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';
import ClockQueueNotices from './ClockQueueNotices';
import RunningTime from './RunningTime';
import { formatClockTime } from './shiftText';
import useClock from './useClock';

export default function ClockCard() {
  const { business, today, isReadOnly } = useSalon();
  const { clockedInAt, isLoading, isBusy, toggleClock } = useClock();
  const now = useNow();
  const isClockedIn = clockedInAt !== null;
  const isOverdue = isClockedIn && isLongShift({ clockIn: clockedInAt, clockOut: now });
  const idleTitle = isLoading ? 'Your shift' : 'Not clocked in';
  const idleCaption = isReadOnly ? 'Paused while Bluebell is read-only' : 'Works offline too';

  return (
    <Card>
      <Row gap={SPACE.md} justify="flex-end" wrap>
        <Row gap={SPACE.md} style={styles.status}>
          <IconBadge icon="time" hue={isClockedIn ? 'green' : 'orange'} size={48} />
          <Stack gap={0} style={styles.status}>
            {isClockedIn ? <RunningTime since={clockedInAt} /> : <AppText variant="section">{idleTitle}</AppText>}
            <AppText variant="caption" color="secondary">
              {isClockedIn ? `Clocked in since ${formatClockTime(clockedInAt, today, business.timezone)}` : idleCaption}
            </AppText>
          </Stack>
        </Row>
        {/* Not `isWrite`: clocking works offline, and an open shift can be closed while read-only. */}
        <Button
          label={isClockedIn ? 'Clock out' : 'Clock in'}
          variant={isClockedIn ? 'secondary' : 'primary'}
          isCompact
          disabled={isLoading || isBusy || (isReadOnly && !isClockedIn)}
          onPress={toggleClock}
        />
      </Row>
      {isOverdue && <Notice icon="flag" message="Forgot to clock out? Do it now, and tell the owner when you left." />}
      <ClockQueueNotices hasJustClocked={isBusy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Keeps its content's width, so that large text wraps the button instead of breaking the running time.
  status: { flexGrow: 1, flexShrink: 1 },
});
