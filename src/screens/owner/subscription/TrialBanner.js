import {
  formatExpiryHeadline,
  getCurrentPeriod,
  getNoticeThreshold,
} from '@bluebell/functions/domain/subscription/countdown';
import { SECOND_MS } from '@bluebell/functions/domain/time/durations';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';

const DISPLAY_BY_THRESHOLD = {
  7: { hue: 'blue', icon: 'hourglass', advice: 'Paying early keeps the days you have left.' },
  3: { hue: 'orange', icon: 'alert-circle', advice: 'After that, Bluebell is read-only.' },
  1: { hue: 'red', icon: 'warning', advice: 'Bookings and checkout will stop.' },
  0: { hue: 'red', icon: 'hourglass', advice: 'You can still read, print and export everything.' },
};

export default function TrialBanner() {
  const { business, isReadOnly, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const now = useNow(SECOND_MS);
  const threshold = getNoticeThreshold(business, now);
  if (threshold === null) return null;

  const { advice, ...noticeProps } = DISPLAY_BY_THRESHOLD[threshold];
  const headline = formatExpiryHeadline(business, now);
  const actionLabel = getCurrentPeriod(business).kind === 'trial' ? 'Subscribe' : 'Renew';

  // The read-only bar above this banner already tells each role what to do.
  if (isReadOnly) return <Notice {...noticeProps} message={`${headline}. ${advice}`} />;
  if (!hasPermission('manageBusiness')) {
    return <Notice {...noticeProps} message={`${headline}. Ask the owner to ${actionLabel.toLowerCase()}.`} />;
  }

  const action = { label: actionLabel, onPress: () => openScreen('Subscription') };
  return <Notice {...noticeProps} message={`${headline}. ${advice}`} action={action} />;
}
