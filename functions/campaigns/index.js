export function createCampaignFunctions() {
  return {};
}
