import EmptyState from '../../../components/EmptyState';
import useAppNavigation from '../../../hooks/useAppNavigation';
import { TEMPLATE_GROUPS } from '../../../utils/catalogDisplay';

const OFFERS_SOURCE = { icon: 'gift', routeName: 'Offers', routeTitle: 'Cards and vouchers' };
const SOURCE_BY_GROUP = {
  service: { noun: 'service', icon: 'flower', routeName: 'Services', routeTitle: 'Services' },
  product: { noun: 'product', icon: 'cube', routeName: 'Inventory', routeTitle: 'Inventory' },
};

/** `group` is null during a search. */
export default function CatalogEmptyState({ group }) {
  const { openScreen } = useAppNavigation();
  if (!group) {
    return <EmptyState icon="search" hue="grey" title="Nothing found" message="Try part of the name or the SKU." />;
  }

  const { noun, icon, routeName, routeTitle } = SOURCE_BY_GROUP[group] ?? {
    ...TEMPLATE_GROUPS[group],
    ...OFFERS_SOURCE,
  };
  return (
    <EmptyState
      icon={icon}
      title={`No ${noun}s to sell yet`}
      message={`They show here once they are added in ${routeTitle}.`}
      action={{ label: `Open ${routeTitle}`, onPress: () => openScreen(routeName) }}
    />
  );
}
