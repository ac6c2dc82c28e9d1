import { SUBSCRIBED_DAILY_SEND_LIMIT, TRIAL_DAILY_SEND_LIMIT } from '@bluebell/functions/domain/subscription/sendLimit';
import { formatCount } from '@bluebell/functions/domain/text';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';

export default function PlanCard() {
  return (
    <ListCard title="With a subscription">
      <ListRow
        icon="people"
        hue="purple"
        title="Every feature, for the whole team"
        caption="On all your phones and at the desk."
      />
      <ListRow
        icon="megaphone"
        hue="pink"
        title={`Up to ${formatCount(SUBSCRIBED_DAILY_SEND_LIMIT, 'message')} a day`}
        caption={`The trial allows ${TRIAL_DAILY_SEND_LIMIT} a day, and no SMS abroad.`}
      />
      <ListRow
        icon="shield-checkmark"
        hue="green"
        title="Your data stays yours"
        caption="If you stop, nothing is deleted, and exports keep working."
      />
    </ListCard>
  );
}
