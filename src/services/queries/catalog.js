export const CARD_TEMPLATES_QUERY = { collection: 'cardTemplates' };
export const VOUCHERS_QUERY = { collection: 'vouchers', orderBy: [['createdAt', 'desc']] };

export function buildVoucherQuery(id) {
  return { collection: 'vouchers', id };
}
