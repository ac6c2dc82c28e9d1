import { TRIAL_DAYS } from '@bluebell/functions/domain/business/newBusiness';
import { countDaysLeft, formatTimeLeft, getCurrentPeriod } from '@bluebell/functions/domain/subscription/countdown';
import { getSubscriptionStatus } from '@bluebell/functions/domain/subscription/status';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import MoneyCard from '../../../components/MoneyCard';
import ProgressBar from '../../../components/ProgressBar';
import useSalon from '../../../hooks/useSalon';

export default function SubscriptionStatusCard({ now }) {
  const { business } = useSalon();
  const status = getSubscriptionStatus(business, now);
  const { kind, endsAt } = getCurrentPeriod(business);
  const label = kind === 'trial' ? 'Free trial' : 'Subscription';
  const endText = endsAt && formatDateTime(endsAt, business.timezone);

  if (status === 'expired') return <MoneyCard label={label} value="Ended" caption={`Read-only since ${endText}`} />;
  if (status === 'active') {
    return <MoneyCard tone="brand" label={label} value="Active" caption={endText && `Paid until ${endText}`} />;
  }
  return (
    <MoneyCard tone="brand" label={label} value={formatTimeLeft(business, now)} caption={`Until ${endText}`}>
      <ProgressBar label="Trial days left" fraction={countDaysLeft(business, now) / TRIAL_DAYS} isOnBrand />
    </MoneyCard>
  );
}
