import { formatCount } from '@bluebell/functions/domain/text';
import Button from '../../../components/Button';
import useCommand from '../../../hooks/useCommand';
import { askConfirmation } from '../../../store/feedback';
import useSendCampaign from './useSendCampaign';

function formatSendLabel(recipientCount) {
  return recipientCount > 0 ? `Send to ${formatCount(recipientCount, 'customer')}` : 'Send';
}

export default function SendButton({ campaign: { id, channel, filter }, recipientCount }) {
  const previewAudience = useCommand('previewAudience');
  const sendCampaign = useSendCampaign(id);

  async function confirmAndSend() {
    // `recipientCount` may be stale, so the question names the current count.
    const audience = await previewAudience.run({ channel, filter });
    if (!audience) return;
    const isConfirmed = await askConfirmation({
      title: `${formatSendLabel(audience.count)}?`,
      message: 'Each of them gets it once. A message that has gone out cannot be taken back.',
      confirmLabel: 'Send now',
    });
    if (isConfirmed) await sendCampaign.run();
  }

  return (
    <Button
      label={formatSendLabel(recipientCount)}
      icon="paper-plane"
      isWrite
      disabled={recipientCount === 0}
      isBusy={previewAudience.isBusy || sendCampaign.isBusy}
      onPress={confirmAndSend}
    />
  );
}
