import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatRelativeDay } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Screen from '../../../components/frame/Screen';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import RecordList from '../../../components/RecordList';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { useServices } from '../../../hooks/useCatalog';
import usePagedQuery from '../../../hooks/usePagedQuery';
import useSalon from '../../../hooks/useSalon';
import { CAMPAIGNS_QUERY } from '../../../services/queries/campaigns';
import { CHANNEL_DISPLAY, describeAudience, getCampaignBadge, getCampaignTitle } from './campaignText';
import { STARTER_TEMPLATES } from './starterTemplates';

export default function CampaignsScreen() {
  const { business, today, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const services = useServices();
  const campaignsQuery = usePagedQuery(CAMPAIGNS_QUERY);
  const openForm = (template) => openScreen('CampaignForm', { template });

  function renderCampaign(campaign) {
    const { channel, filter, status, sentAt, createdAt, delivered, recipients } = campaign;
    return (
      <ListRow
        icon={CHANNEL_DISPLAY[channel].icon}
        hue="pink"
        title={getCampaignTitle(campaign)}
        caption={joinCaption(
          formatRelativeDay(getDay(sentAt ?? createdAt, business.timezone), today),
          status === 'draft' ? describeAudience(filter, services.byId) : `${delivered} of ${recipients} delivered`,
        )}
        badge={getCampaignBadge(campaign)}
        onPress={() => openScreen('Campaign', { id: campaign.id })}
      />
    );
  }

  const header = (
    <>
      <Card title="Start from a template">
        <Row wrap>
          {Object.entries(STARTER_TEMPLATES).map(([template, { name, icon }]) => (
            <Chip key={template} label={name} icon={icon} isWrite onPress={() => openForm(template)} />
          ))}
        </Row>
      </Card>
      {hasPermission('manageBusiness') && (
        <ListCard>
          <ListRow
            icon="alarm"
            hue="orange"
            title="Appointment reminders"
            caption={business.reminders ? `On, ${formatCount(business.reminders.hoursBefore, 'hour')} before` : 'Off'}
            onPress={() => openScreen('Reminders')}
          />
        </ListCard>
      )}
      {campaignsQuery.data?.length > 0 && <SectionTitle title="Your campaigns" />}
    </>
  );

  return (
    <Screen
      title="Campaigns"
      subtitle="Offers and news by e-mail or SMS"
      isScrollable={false}
      addAction={{ label: 'New campaign', onPress: openForm }}
    >
      <RecordList
        query={campaignsQuery}
        header={header}
        renderRow={renderCampaign}
        empty={{
          icon: 'megaphone',
          hue: 'pink',
          title: 'No campaigns yet',
          message: 'Write to the customers who agreed to hear from you.',
          action: { label: 'Write a campaign', isWrite: true, onPress: openForm },
        }}
      />
    </Screen>
  );
}
