import { useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useInjected from '../../../hooks/useInjected';
import { showToast } from '../../../store/feedback';

const PENDING_NOTICE = {
  icon: 'time',
  message: 'Your payment is pending. The subscription starts as soon as the store confirms it.',
};

const NOTICE_BY_OUTCOME = {
  cancelled: { hue: 'blue', icon: 'information-circle', message: 'You cancelled the purchase. Nothing was charged.' },
  failed: { hue: 'red', message: 'The payment did not go through. Check your payment method and try again.' },
};

export default function PurchaseCard({ billingStatus: { subscriptionStatus, storeState, priceText }, onFinished }) {
  const { billing } = useInjected();
  const [lastOutcome, setLastOutcome] = useState(null);

  const purchase = useAsyncAction(async () => {
    setLastOutcome(null);
    const outcome = await billing.purchase();
    if (outcome === 'succeeded') showToast('Thank you for subscribing');
    setLastOutcome(outcome);
    onFinished();
  });

  const isPending = storeState === 'pending';
  const notice = isPending ? PENDING_NOTICE : NOTICE_BY_OUTCOME[lastOutcome];

  return (
    <Card title={priceText}>
      <AppText color="secondary">
        {subscriptionStatus === 'trial'
          ? 'Your paid time starts after the trial, so you keep the days you have left.'
          : 'Bookings and checkout work again the moment you subscribe.'}
      </AppText>
      {notice && <Notice {...notice} />}
      <Button
        label="Subscribe"
        isWrite
        isAllowedWhenReadOnly
        disabled={isPending}
        isBusy={purchase.isBusy}
        onPress={purchase.run}
      />
    </Card>
  );
}
