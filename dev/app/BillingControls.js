import { useState } from 'react';
import Button from '../../src/components/Button';
import ButtonRow from '../../src/components/ButtonRow';
import Card from '../../src/components/Card';
import ChipGroup from '../../src/components/ChipGroup';
import Labeled from '../../src/components/form/Labeled';
import useAsyncAction from '../../src/hooks/useAsyncAction';
import { toOptions } from '../../src/utils/options';
import { getNextOutcome, setNextOutcome, simulateExpiry, simulatePayment } from './billingStandIn';

const OUTCOME_OPTIONS = toOptions({
  succeeded: 'Succeeds',
  pending: 'Stays pending',
  cancelled: 'Is cancelled',
  failed: 'Fails',
  unavailable: 'Is unavailable',
});

/** `statusQuery` is the Subscription screen's query for `billing.getStatus`. */
export default function BillingControls({ statusQuery }) {
  const [outcome, setOutcome] = useState(getNextOutcome);
  const payment = useAsyncAction(simulatePayment);
  const expiry = useAsyncAction(simulateExpiry);
  const { storeState, subscriptionStatus } = statusQuery.data ?? {};

  function changeOutcome(newOutcome) {
    setOutcome(newOutcome);
    setNextOutcome(newOutcome);
    statusQuery.retry();
  }

  return (
    <Card title="Test store">
      <Labeled label="The next purchase">
        <ChipGroup label="The next purchase" options={OUTCOME_OPTIONS} value={outcome} onChange={changeOutcome} />
      </Labeled>
      <ButtonRow>
        {storeState === 'pending' && (
          <Button label="Approve payment" variant="secondary" isCompact isBusy={payment.isBusy} onPress={payment.run} />
        )}
        {subscriptionStatus !== 'expired' && (
          <Button label="Expire now" variant="secondary" isCompact isBusy={expiry.isBusy} onPress={expiry.run} />
        )}
      </ButtonRow>
    </Card>
  );
}
