import { assertSenderReady } from '@bluebell/functions/domain/campaigns/campaignRecord';
import { catchRefusal } from '@bluebell/functions/domain/refusal';
import { formatCount } from '@bluebell/functions/domain/text';
import Notice from '../../../components/Notice';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import { getRefusalMessage } from '../../../utils/refusalMessage';

/** Shows in advance why the server would refuse to send the draft. */
export default function DraftWarnings({ campaign, recipientCount, messaging }) {
  const { business, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const { isSmsAvailable, remainingCount } = messaging;
  const { refusal } = catchRefusal(() => assertSenderReady(campaign, { business, isSmsAvailable }));
  const canFixProfile = hasPermission('manageBusiness') && refusal?.reason !== 'sms_unavailable';

  return (
    <>
      {refusal && (
        <Notice
          message={getRefusalMessage(refusal, business)}
          action={canFixProfile && { label: 'Add it', onPress: () => openScreen('BusinessProfile') }}
        />
      )}
      {recipientCount > remainingCount && (
        <Notice
          message={`You can send ${formatCount(remainingCount, 'more message')} today. Choose a smaller audience, or wait until tomorrow.`}
        />
      )}
    </>
  );
}
