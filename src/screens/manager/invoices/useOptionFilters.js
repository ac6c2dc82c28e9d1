import { METHOD_LABELS } from '@bluebell/functions/domain/receipts/methodLabels';
import { useNamedRecords, useServices, useStaff } from '../../../hooks/useCatalog';
import { CARD_TEMPLATES_QUERY } from '../../../services/queries/catalog';
import { PRODUCTS_QUERY } from '../../../services/queries/session';
import { toOptions, toRecordOptions } from '../../../utils/options';

/** The invoice filters that are chosen from a list. Products and card templates are read only with `needsItems`. */
export default function useOptionFilters({ needsItems }) {
  const staff = useStaff();
  const services = useServices();
  const products = useNamedRecords(needsItems && PRODUCTS_QUERY);
  const cardTemplates = useNamedRecords(needsItems && CARD_TEMPLATES_QUERY);

  const items = [services, products, cardTemplates].flatMap((query) => query.data ?? []);
  const saleItems = items.filter((item) => item.kind !== 'consumable');
  return [
    { name: 'staffId', label: 'Staff', icon: 'id-card', options: toRecordOptions(staff.data ?? []) },
    { name: 'itemId', label: 'Item', icon: 'pricetag', options: toRecordOptions(saleItems) },
    { name: 'method', label: 'Paid by', icon: 'card', options: toOptions(METHOD_LABELS) },
  ];
}
