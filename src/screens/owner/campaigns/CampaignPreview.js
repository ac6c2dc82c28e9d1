import { composeMessage } from '@bluebell/functions/domain/campaigns/message';
import Card from '../../../components/Card';
import useSalon from '../../../hooks/useSalon';
import MessageBubble from './MessageBubble';

/** Uses the member's own name while the audience is empty or loading. */
export default function CampaignPreview({ campaign, customerName, messaging, children }) {
  const { business, member } = useSalon();
  const { subject, content, footer } = composeMessage(campaign, {
    business,
    customerName: customerName ?? member.name,
    unsubscribeUrl: messaging?.sampleUnsubscribeUrl ?? '…',
  });

  return (
    <Card title={customerName ? `What ${customerName} gets` : 'Preview'}>
      <MessageBubble subject={subject} content={content} footer={footer} />
      {children}
    </Card>
  );
}
