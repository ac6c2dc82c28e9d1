import { getSubscriptionStatus } from '@bluebell/functions/domain/subscription/status';
import { SECOND_MS } from '@bluebell/functions/domain/time/durations';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import Notice from '../../../components/Notice';
import QueryView from '../../../components/QueryView';
import Stack from '../../../components/Stack';
import useAsyncResult from '../../../hooks/useAsyncResult';
import useInjected from '../../../hooks/useInjected';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';
import PlanCard from './PlanCard';
import PurchaseCard from './PurchaseCard';
import SubscribeByEmailCard from './SubscribeByEmailCard';
import SubscriptionHistory from './SubscriptionHistory';
import SubscriptionStatusCard from './SubscriptionStatusCard';

const STORE_RENEWAL_NOTICE = {
  hue: 'green',
  icon: 'refresh',
  message: 'To renew, change or cancel it, open Subscriptions in your app store.',
};

export default function SubscriptionScreen() {
  const { business } = useSalon();
  const { billing, SubscriptionFooter } = useInjected();
  const now = useNow(SECOND_MS);
  const statusQuery = useAsyncResult(getSubscriptionStatus(business, now), () => billing.getStatus(business));

  function renderOffer(billingStatus) {
    if (billingStatus.storeState === 'unavailable') return <SubscribeByEmailCard billingStatus={billingStatus} />;
    if (billingStatus.subscriptionStatus === 'active') return <Notice {...STORE_RENEWAL_NOTICE} />;
    return <PurchaseCard billingStatus={billingStatus} onFinished={statusQuery.retry} />;
  }

  return (
    <Screen title="Subscription" subtitle={business.name}>
      <Grid>
        <Stack>
          <SubscriptionStatusCard now={now} />
          <QueryView query={statusQuery}>{renderOffer}</QueryView>
        </Stack>
        <Stack>
          <PlanCard />
          <SubscriptionHistory />
          {SubscriptionFooter && <SubscriptionFooter statusQuery={statusQuery} />}
        </Stack>
      </Grid>
    </Screen>
  );
}
