import { SECOND_MS } from '@bluebell/functions/domain/time/durations';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { callFunction } from '../../../services/callables';

// The call counts the audience first, which takes longer than a command for a large customer list.
const TIMEOUT_MS = 60 * SECOND_MS;

/** Returns `{ run, isBusy }` to start or resume a campaign. */
export default function useSendCampaign(campaignId) {
  return useAsyncAction(() => callFunction('sendCampaign', { campaignId }, { timeoutMs: TIMEOUT_MS }));
}
