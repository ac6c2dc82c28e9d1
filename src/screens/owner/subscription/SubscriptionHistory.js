import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime, formatDay } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import ListRow from '../../../components/ListRow';
import PagedListCard from '../../../components/PagedListCard';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { SUBSCRIPTION_EVENTS_QUERY } from '../../../services/queries/account';

const DISPLAY_BY_EVENT_TYPE = {
  trial_started: { title: 'Free trial started', icon: 'sparkles', hue: 'blue' },
  trial_ended: { title: 'Free trial ended', icon: 'hourglass', hue: 'orange' },
  activated: { title: 'Subscription started', icon: 'checkmark-circle', hue: 'green' },
  extended: { title: 'Subscription extended', icon: 'refresh', hue: 'green' },
  lapsed: { title: 'Subscription lapsed', icon: 'alert-circle', hue: 'red' },
  ended: { title: 'Subscription ended', icon: 'close-circle', hue: 'grey' },
};

export default function SubscriptionHistory() {
  const { timezone } = useSalon().business;
  const query = usePagedQuery(SUBSCRIPTION_EVENTS_QUERY);

  function renderEvent({ type, at, endsAt }) {
    const untilText = endsAt && `until ${formatDay(getDay(endsAt, timezone), 'd MMM yyyy')}`;
    return <ListRow {...DISPLAY_BY_EVENT_TYPE[type]} caption={joinCaption(formatDateTime(at, timezone), untilText)} />;
  }

  return <PagedListCard title="History" query={query} renderRow={renderEvent} />;
}
