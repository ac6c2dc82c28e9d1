import { joinCaption } from '@bluebell/functions/domain/text';
import QueryScreen from '../../../components/frame/QueryScreen';
import Skeleton from '../../../components/Skeleton';
import { useServices } from '../../../hooks/useCatalog';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildCampaignQuery } from '../../../services/queries/campaigns';
import CampaignResults from './CampaignResults';
import { CHANNEL_DISPLAY, describeAudience, getCampaignTitle } from './campaignText';
import DraftReview from './DraftReview';

export default function CampaignScreen({ id }) {
  const campaignQuery = useLiveQuery(buildCampaignQuery(id));
  const services = useServices();

  function renderCampaign(campaign) {
    const Content = campaign.status === 'draft' ? DraftReview : CampaignResults;
    const subtitle = joinCaption(
      CHANNEL_DISPLAY[campaign.channel].label,
      describeAudience(campaign.filter, services.byId),
    );
    return <Content campaign={campaign} title={getCampaignTitle(campaign)} subtitle={subtitle} />;
  }

  return (
    <QueryScreen title="Campaign" query={campaignQuery} skeleton={<Skeleton blockHeights={[110, 70]} />}>
      {renderCampaign}
    </QueryScreen>
  );
}
