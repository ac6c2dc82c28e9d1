import { Linking } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Fact from '../../../components/Fact';
import useSalon from '../../../hooks/useSalon';
import { showToast } from '../../../store/feedback';

export default function SubscribeByEmailCard({ billingStatus: { subscriptionStatus, contactEmail } }) {
  const { business } = useSalon();

  function openEmailApp() {
    const subject = encodeURIComponent(`Subscription for ${business.name} (${business.id})`);
    Linking.openURL(`mailto:${contactEmail}?subject=${subject}`).catch(() =>
      showToast(`No e-mail app is set up here. Write to ${contactEmail} from another device.`, { isError: true }),
    );
  }

  return (
    <Card title={subscriptionStatus === 'active' ? 'How to renew' : 'How to subscribe'}>
      <AppText color="secondary">
        Subscriptions cannot be bought in the app. E-mail us your business ID, and we will send the price and how to
        pay. The app updates by itself as soon as we confirm your payment.
      </AppText>
      <Fact label="Write to" value={contactEmail} />
      <Fact label="Business ID" value={business.id} />
      <Button label="Write the e-mail" icon="mail" onPress={openEmailApp} />
    </Card>
  );
}
