import { saveCampaignSchema } from '@bluebell/functions/domain/campaigns/schemas';
import { pick } from 'remeda';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import Grid from '../../../components/Grid';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandForm from '../../../hooks/useCommandForm';
import useCachedCommandQuery from '../../../hooks/useCachedCommandQuery';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildVoucherQuery } from '../../../services/queries/catalog';
import AudienceFields from './AudienceFields';
import AudienceSummary from './AudienceSummary';
import CampaignPreview from './CampaignPreview';
import ChannelField from './ChannelField';
import MessageFields from './MessageFields';
import { describeSmsLength } from './smsLengthText';
import useAudience from './useAudience';
import VoucherField from './VoucherField';

const BLANK_CAMPAIGN = { name: '', channel: 'email', filter: {}, subject: '', body: '', voucherId: null };

export default function CampaignForm({ id, source = {} }) {
  const { business } = useSalon();
  const { goBack, replaceScreen } = useAppNavigation();
  const form = useCommandForm({
    command: 'saveCampaign',
    schema: saveCampaignSchema,
    initialValues: { id, ...BLANK_CAMPAIGN, ...pick(source, Object.keys(BLANK_CAMPAIGN)) },
    successMessage: 'Draft saved',
    onSaved: (saved) => (id ? goBack() : replaceScreen('Campaign', { id: saved.id })),
  });

  const { channel, voucherId } = form.values;
  const audienceQuery = useAudience(form.values);
  const { data: messaging } = useCachedCommandQuery('getMessagingStatus', {});
  const { data: voucher } = useLiveQuery(voucherId && buildVoucherQuery(voucherId));
  const campaign = { ...form.values, voucherCode: voucher?.code };

  return (
    <FormScreen
      title={id ? 'Edit campaign' : 'New campaign'}
      subtitle="Nothing goes out until you have reviewed it"
      isNarrow={false}
      form={form}
      submit={{ label: 'Save and review' }}
    >
      <Grid>
        <Stack>
          <Card>
            <Field name="name" label="Campaign name" placeholder="Optional. Only staff see it" />
          </Card>
          <Card title="Who gets it">
            <ChannelField name="channel" isSmsAvailable={messaging?.isSmsAvailable} />
            <AudienceFields />
          </Card>
          {audienceQuery && <AudienceSummary query={audienceQuery} channel={channel} />}
        </Stack>
        <Stack>
          <Card title="What it says">
            <MessageFields
              bodyHint={describeSmsLength(campaign, { business, audience: audienceQuery?.data, messaging })}
            />
            <VoucherField code={voucher?.code} />
          </Card>
          {campaign.body.trim() ? (
            <CampaignPreview campaign={campaign} customerName={audienceQuery?.data?.sampleName} messaging={messaging} />
          ) : null}
        </Stack>
      </Grid>
    </FormScreen>
  );
}
