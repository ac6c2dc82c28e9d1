import { countPendingRecipients } from '@bluebell/functions/domain/campaigns/progress';
import { formatCount, joinCaption } from '@bluebell/functions/domain/text';
import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import FigureRow from '../../../components/FigureRow';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import MoneyCard from '../../../components/MoneyCard';
import ProgressBar from '../../../components/ProgressBar';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildVoucherQuery } from '../../../services/queries/catalog';
import { getCampaignBadge } from './campaignText';

const formatNumber = (count) => count.toLocaleString('en');

export default function DeliveryFigures({ campaign }) {
  const { business } = useSalon();
  const { delivered, failed, unconfirmed, skipped, recipients, nextIndex, sentAt, voucherId } = campaign;
  const { data: voucher } = useLiveQuery(voucherId && buildVoucherQuery(voucherId));

  return (
    <>
      <MoneyCard
        tone="brand"
        label={joinCaption(getCampaignBadge(campaign).label, formatDateTime(sentAt, business.timezone))}
        value={`${formatNumber(delivered)} of ${formatNumber(recipients)} delivered`}
        valueVariant="title"
        caption={`Counted once the ${campaign.channel === 'sms' ? 'SMS provider' : 'mail server'} takes it`}
      >
        <ProgressBar label="Sending progress" fraction={nextIndex / recipients} isOnBrand />
      </MoneyCard>
      <FigureRow
        figures={[
          { label: 'Waiting', value: formatNumber(countPendingRecipients(campaign)) },
          { label: 'Failed', value: formatNumber(failed), color: failed > 0 ? 'danger' : 'text' },
          unconfirmed > 0 && { label: 'Unsure', value: formatNumber(unconfirmed) },
          { label: 'Skipped', value: formatNumber(skipped) },
        ]}
      />
      {voucher && (
        <ListCard>
          <ListRow
            icon="pricetag"
            hue="pink"
            title={campaign.voucherCode}
            caption="Since this campaign went out"
            // Voiding an earlier sale can take `used` below its value at the start.
            value={formatCount(Math.max(0, voucher.used - campaign.voucherUsesAtStart), 'use')}
          />
        </ListCard>
      )}
    </>
  );
}
