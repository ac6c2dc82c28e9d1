import { pick } from 'remeda';
import Button from '../../../components/Button';
import useCommand from '../../../hooks/useCommand';
import { showToast } from '../../../store/feedback';

export default function SendTestButton({ campaign }) {
  const sendTestMessage = useCommand('sendTestMessage');

  async function handlePress() {
    const result = await sendTestMessage.run(pick(campaign, ['channel', 'subject', 'body', 'voucherId']));
    if (!result) return;
    if (result.isSent) showToast(`Test sent to ${result.to}`);
    else showToast('The test may not have gone out. Try again in a moment.', { isError: true });
  }

  return (
    <Button
      label="Send me a test"
      variant="secondary"
      isCompact
      isWrite
      isBusy={sendTestMessage.isBusy}
      onPress={handlePress}
    />
  );
}
