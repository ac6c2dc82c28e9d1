import { isInQuietHours } from '@bluebell/functions/domain/messages/quietHours';
import Notice from '../../../components/Notice';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';
import { SMS_HOURS_TEXT } from './campaignText';

export default function QuietHoursNotice({ channel }) {
  const { business } = useSalon();
  const now = useNow();
  if (!isInQuietHours(channel, now, business.timezone)) return null;
  return (
    <Notice
      hue="blue"
      icon="moon"
      message={`SMS goes out between ${SMS_HOURS_TEXT}, so this one waits for the morning.`}
    />
  );
}
