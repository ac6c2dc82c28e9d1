import {
  formatTimeLeft,
  getCurrentPeriod,
  getNoticeThreshold,
} from '@bluebell/functions/domain/subscription/countdown';
import { SECOND_MS } from '@bluebell/functions/domain/time/durations';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../constants/layout';
import palette from '../../../constants/palette';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';

/** The countdown on the Dashboard's band: throughout a trial, and in the last week of a subscription. */
export default function TrialPill() {
  const { business, isReadOnly, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const now = useNow(SECOND_MS);
  if (getCurrentPeriod(business).kind === 'subscription' && getNoticeThreshold(business, now) === null) return null;

  const pill = (
    <Row gap={6} style={styles.pill}>
      <Icon name={isReadOnly ? 'lock-closed' : 'hourglass'} size={14} color="onBrand" />
      <AppText variant="label" color="onBrand">
        {isReadOnly ? 'Read-only' : formatTimeLeft(business, now)}
      </AppText>
    </Row>
  );
  if (!hasPermission('manageBusiness')) return pill;

  return (
    <Touchable onPress={() => openScreen('Subscription')} style={styles.touchTarget}>
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandDeep,
  },
  touchTarget: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
