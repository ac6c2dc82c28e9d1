export const CAMPAIGNS_QUERY = { collection: 'campaigns', orderBy: [['createdAt', 'desc']] };

export function buildCampaignQuery(id) {
  return { collection: 'campaigns', id };
}

/** A null `status` lists every recipient. */
export function buildRecipientsQuery({ campaignId, status }) {
  return {
    collection: 'campaignRecipients',
    where: [['campaignId', '==', campaignId], ...(status ? [['status', '==', status]] : [])],
    orderBy: [['index', 'asc']],
  };
}
