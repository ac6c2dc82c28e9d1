export { default as deleteCampaign } from './deleteCampaign.js';
export { default as getMessagingStatus } from './getMessagingStatus.js';
export { default as previewAudience } from './previewAudience.js';
export { default as saveCampaign } from './saveCampaign.js';
export { default as sendTestMessage } from './sendTestMessage.js';
export { default as stopCampaign } from './stopCampaign.js';
