import { reopenSignedIn, waitForDialog, waitForScreen } from '../browser/appDriver.js';
import { addDraft, addSubscriber, callSendCampaign } from '../support/campaignBuilders.js';
import { LONG_NAME } from './extremeValues.js';

/** The campaign stays `sending`, because its queued task is never run. Resolves to its id. */
async function openSendingCampaign(page, salon) {
  await salon.runCommand('saveBusiness', { address: '12 Lê Lợi, Hồ Chí Minh' });
  await addSubscriber(salon, { name: LONG_NAME });
  const campaignId = await addDraft(salon, { name: LONG_NAME });
  await callSendCampaign(salon, campaignId);
  await reopenSignedIn(page, salon, { path: `/campaigns/${campaignId}`, as: 'manager' });
  await waitForScreen(page, 'Stop sending');
  return campaignId;
}

export default [
  { name: 'Campaign-sending', open: openSendingCampaign },
  {
    name: 'Campaign-sending-stop',
    async open(page, salon) {
      await openSendingCampaign(page, salon);
      await page.getByRole('button', { name: 'Stop sending' }).click();
      await waitForDialog(page, 'Stop sending?');
    },
  },
  {
    name: 'Campaign-stopped',
    async open(page, salon) {
      const id = await openSendingCampaign(page, salon);
      await salon.runCommand('stopCampaign', { id });
      await waitForScreen(page, 'Sending was stopped');
    },
  },
];
