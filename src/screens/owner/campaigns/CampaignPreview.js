import { composeMessage } from '@bluebell/functions/domain/campaigns/message';
import { hasPlaceholder, VOUCHER_PLACEHOLDER } from '@bluebell/functions/domain/campaigns/placeholders';
import Card from '../../../components/Card';
import useSalon from '../../../hooks/useSalon';
import MessageBubble from './MessageBubble';

const MISSING_CODE_TEXT = '[choose a voucher]';

/** Uses the member's own name while the audience is empty or loading. */
export default function CampaignPreview({ campaign, customerName, messaging, children }) {
  const { business, member } = useSalon();
  const voucherCode =
    campaign.voucherCode ?? (hasPlaceholder(campaign, VOUCHER_PLACEHOLDER) ? MISSING_CODE_TEXT : null);
  const { subject, content, footer } = composeMessage(
    { ...campaign, voucherCode },
    {
      business,
      customerName: customerName ?? member.name,
      unsubscribeUrl: messaging?.sampleUnsubscribeUrl ?? '…',
    },
  );

  return (
    <Card title={customerName ? `What ${customerName} gets` : 'Preview'}>
      <MessageBubble subject={subject} content={content} footer={footer} />
      {children}
    </Card>
  );
}
