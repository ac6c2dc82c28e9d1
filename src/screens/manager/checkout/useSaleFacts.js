import { indexBy } from 'remeda';
import { useNamedRecords, useProducts, useServices, useStaff } from '../../../hooks/useCatalog';
import useLiveQuery from '../../../hooks/useLiveQuery';
import useSalon from '../../../hooks/useSalon';
import { buildActiveCustomerCardsQuery } from '../../../services/queries/cards';
import { CARD_TEMPLATES_QUERY } from '../../../services/queries/catalog';
import {
  buildGiftCardsQuery,
  buildUnbilledVisitsQuery,
  buildVoucherCodeQuery,
  PROMOTIONS_QUERY,
} from '../../../services/queries/checkout';
import { PRACTITIONER_PROFILES_QUERY } from '../../../services/queries/clinical';
import { combineQueries } from '../../../utils/combineQueries';

const indexResults = (...queries) =>
  indexBy(
    queries.flatMap((query) => query.data ?? []),
    (record) => record.id,
  );

/**
 * Follows the `facts` of `planSale` for `cart`, plus the `promotions`. Nothing can be shown before `catalogQuery`
 * has loaded; `cartQuery` holds up only the charge, so that every edit paints at once.
 */
export default function useSaleFacts({ customerId, voucherCode, giftCodes }) {
  const { business, member, today } = useSalon();
  const staff = useStaff();
  const services = useServices();
  const products = useProducts();
  const cardTemplates = useNamedRecords(CARD_TEMPLATES_QUERY);
  const profiles = useLiveQuery(PRACTITIONER_PROFILES_QUERY);
  const promotions = useLiveQuery(PROMOTIONS_QUERY).data ?? [];

  const heldCards = useLiveQuery(customerId && buildActiveCustomerCardsQuery(customerId));
  const visits = useLiveQuery(customerId && buildUnbilledVisitsQuery(customerId));
  const giftCards = useLiveQuery(giftCodes.length > 0 && buildGiftCardsQuery(giftCodes));
  const vouchers = useLiveQuery(voucherCode && buildVoucherCodeQuery(voucherCode));

  return {
    catalogQuery: combineQueries({ services, products, cardTemplates, profiles }),
    cartQuery: combineQueries({ heldCards, visits, giftCards, vouchers }),
    facts: {
      business,
      today,
      customerId,
      cashierId: member.id,
      staff: staff.byId,
      services: services.byId,
      products: products.byId,
      cardTemplates: cardTemplates.byId,
      profiles: indexResults(profiles),
      cards: indexResults(heldCards, giftCards),
      appointments: indexResults(visits),
      voucher: (vouchers.data ?? promotions).find((voucher) => voucher.code === voucherCode) ?? null,
      promotions,
    },
  };
}
