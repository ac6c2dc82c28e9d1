import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import AppText from '../../../components/AppText';
import DeleteRecordButton from '../../../components/DeleteRecordButton';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCachedCommandQuery from '../../../hooks/useCachedCommandQuery';
import AudienceSummary from './AudienceSummary';
import CampaignPreview from './CampaignPreview';
import DraftWarnings from './DraftWarnings';
import QuietHoursNotice from './QuietHoursNotice';
import SendButton from './SendButton';
import SendTestButton from './SendTestButton';
import useAudience from './useAudience';

export default function DraftReview({ campaign, title, subtitle }) {
  const { goBack, openScreen } = useAppNavigation();
  const audienceQuery = useAudience(campaign);
  const { data: messaging } = useCachedCommandQuery('getMessagingStatus', {});
  const { count = 0, sampleName } = audienceQuery.data ?? {};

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
      footer={<SendButton campaign={campaign} recipientCount={count} />}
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
