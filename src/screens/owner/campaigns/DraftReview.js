import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import DeleteRecordButton from '../../../components/DeleteRecordButton';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCachedCommandQuery from '../../../hooks/useCachedCommandQuery';
import { askConfirmation } from '../../../store/feedback';
import AudienceSummary from './AudienceSummary';
import CampaignPreview from './CampaignPreview';
import DraftWarnings from './DraftWarnings';
import QuietHoursNotice from './QuietHoursNotice';
import SendTestButton from './SendTestButton';
import useAudience from './useAudience';
import useSendCampaign from './useSendCampaign';

export default function DraftReview({ campaign, title, subtitle }) {
  const { goBack, openScreen } = useAppNavigation();
  const audienceQuery = useAudience(campaign);
  const { data: messaging } = useCachedCommandQuery('getMessagingStatus', {});
  const sendCampaign = useSendCampaign(campaign.id);
  const { count = 0, sampleName } = audienceQuery.data ?? {};
  const sendLabel = count > 0 ? `Send to ${formatCount(count, 'customer')}` : 'Send';

  async function confirmAndSend() {
    const isConfirmed = await askConfirmation({
      title: `${sendLabel}?`,
      message: 'Each of them gets it once. A message that has gone out cannot be taken back.',
      confirmLabel: 'Send now',
    });
    if (isConfirmed) await sendCampaign.run();
  }

  return (
    <Screen
      title={title}
      subtitle={joinCaption('Draft', subtitle)}
      actions={
        <IconButton
          icon="create"
          label="Edit campaign"
          isWrite
          onPress={() => openScreen('CampaignForm', { id: campaign.id })}
        />
      }
      footer={
        <Button
          label={sendLabel}
          icon="paper-plane"
          isWrite
          disabled={count === 0}
          isBusy={sendCampaign.isBusy}
          onPress={confirmAndSend}
        />
      }
    >
      {messaging && <DraftWarnings campaign={campaign} recipientCount={count} messaging={messaging} />}
      <QuietHoursNotice channel={campaign.channel} />
      <Grid>
        <Stack>
          <AudienceSummary query={audienceQuery} channel={campaign.channel} />
          {messaging && (
            <AppText variant="caption" color="secondary" align="center">
              {formatCount(messaging.remainingCount, 'message')} left of today’s limit of{' '}
              {messaging.limit.toLocaleString('en')}
            </AppText>
          )}
        </Stack>
        <Stack>
          <CampaignPreview campaign={campaign} customerName={sampleName} messaging={messaging}>
            <SendTestButton campaign={campaign} />
          </CampaignPreview>
          <DeleteRecordButton
            command="deleteCampaign"
            id={campaign.id}
            label="Delete draft"
            message="Nobody has received it. Its text is lost for good."
            confirmLabel="Delete"
            successMessage="Draft deleted"
            onDeleted={goBack}
          />
        </Stack>
      </Grid>
    </Screen>
  );
}
