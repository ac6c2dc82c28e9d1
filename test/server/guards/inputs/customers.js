export const CUSTOMER_FIELDS = {
  name: 'Linh Tran',
  phone: '0912345678',
  email: 'linh@example.com',
  birthday: '1990-05-17',
  gender: 'female',
  notes: 'Prefers mornings',
  marketingOptIn: true,
};

export function createCustomerInputs(ids) {
  const message = { channel: 'email', subject: 'Spring offers', body: 'Hello {name}', voucherId: ids.voucher };
  const filter = {
    birthdayThisMonth: true,
    noVisitDays: 60,
    hasActiveCard: true,
    cardEndingDays: 30,
    serviceId: ids.service,
  };
  return {
    'saveCustomer: new': CUSTOMER_FIELDS,
    'saveCustomer: edit': { id: ids.customer, name: 'Linh Tran' },
    deleteCustomer: { id: ids.otherCustomer },
    mergeCustomers: { keptId: ids.customer, duplicateId: ids.otherCustomer },
    saveCampaign: { ...message, id: ids.campaign, name: 'Spring', filter },
    deleteCampaign: { id: ids.campaign },
    stopCampaign: { id: ids.campaign },
    sendTestMessage: message,
    previewAudience: { channel: 'email', filter },
    getMessagingStatus: {},
  };
}
