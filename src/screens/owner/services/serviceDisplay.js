import { formatMoney } from '@bluebell/functions/domain/money/amountText';
import { unique } from 'remeda';

export function listCategoryOptions(services) {
  const categories = unique(services.map((service) => service.category).filter(Boolean)).sort();
  return categories.map((category) => ({ value: category, label: category }));
}

export function formatServiceCommission({ commissionType, commissionValue }, business) {
  return commissionType === 'fixed' ? formatMoney(commissionValue, business) : `${commissionValue}%`;
}
