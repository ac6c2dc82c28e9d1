import QueryScreen from '../../../components/frame/QueryScreen';
import useLiveQuery from '../../../hooks/useLiveQuery';
import { buildCampaignQuery } from '../../../services/queries/campaigns';
import CampaignForm from './CampaignForm';
import { STARTER_TEMPLATES } from './starterTemplates';

/** `id` edits a draft. `copyId` starts from an earlier campaign, and `template` from a starter template. */
export default function CampaignFormScreen({ id, copyId, template }) {
  const sourceId = id ?? copyId;
  const sourceQuery = useLiveQuery(sourceId && buildCampaignQuery(sourceId));
  if (!sourceId) return <CampaignForm source={STARTER_TEMPLATES[template]} />;

  return (
    <QueryScreen title="Campaign" query={sourceQuery}>
      {(source) => <CampaignForm id={id} source={source} />}
    </QueryScreen>
  );
}
