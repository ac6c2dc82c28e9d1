import { composeMessage } from '@bluebell/functions/domain/campaigns/message';
import { countPendingRecipients } from '@bluebell/functions/domain/campaigns/progress';
import { formatCount } from '@bluebell/functions/domain/text';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommand from '../../../hooks/useCommand';
import useSalon from '../../../hooks/useSalon';
import { askConfirmation } from '../../../store/feedback';
import DeliveryFigures from './DeliveryFigures';
import MessageBubble from './MessageBubble';
import QuietHoursNotice from './QuietHoursNotice';
import RecipientList from './RecipientList';
import useSendCampaign from './useSendCampaign';

const FAILURE_MESSAGES = {
  provider_failed: 'The provider stopped taking messages.',
  interrupted: 'Sending was interrupted.',
  send_limit_reached: 'The daily limit was reached. It starts again at midnight.',
  read_only: 'Sending paused when Bluebell became read-only.',
  stopped: 'Sending was stopped.',
};

export default function CampaignResults({ campaign, title, subtitle }) {
  const { business } = useSalon();
  const { openScreen } = useAppNavigation();
  const sendCampaign = useSendCampaign(campaign.id);
  const stopCampaign = useCommand('stopCampaign');
  const { id, status, failureReason } = campaign;
  const { subject, content } = composeMessage(campaign, { business, customerName: '[name]' });
  const pendingText = formatCount(countPendingRecipients(campaign), 'customer');

  const footerByStatus = {
    failed: <Button label="Retry" icon="refresh" isWrite isBusy={sendCampaign.isBusy} onPress={sendCampaign.run} />,
    sending: (
      <Button label="Stop sending" variant="danger" isWrite isBusy={stopCampaign.isBusy} onPress={confirmAndStop} />
    ),
  };

  // Asks first, because this button replaces Send and Retry under a finger that may tap twice.
  async function confirmAndStop() {
    const isConfirmed = await askConfirmation({
      title: 'Stop sending?',
      message: 'A few messages that are already on their way still go out. You can send the rest later.',
      confirmLabel: 'Stop',
      cancelLabel: 'Keep sending',
      isDestructive: true,
    });
    if (isConfirmed) await stopCampaign.run({ id });
  }

  return (
    <Screen title={title} subtitle={subtitle} footer={footerByStatus[status]}>
      {status === 'failed' && (
        <Notice
          hue={failureReason === 'stopped' ? 'yellow' : 'red'}
          message={`${FAILURE_MESSAGES[failureReason]} Retry sends only to the ${pendingText} still waiting.`}
        />
      )}
      {status === 'sending' && <QuietHoursNotice channel={campaign.channel} />}
      <Grid>
        <Stack>
          <DeliveryFigures campaign={campaign} />
          <Card
            title="Message"
            action={{ label: 'Use again', isWrite: true, onPress: () => openScreen('CampaignForm', { copyId: id }) }}
          >
            <MessageBubble subject={subject} content={content} />
          </Card>
        </Stack>
        <RecipientList campaign={campaign} />
      </Grid>
    </Screen>
  );
}
