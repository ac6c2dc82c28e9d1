import { mapToObj, partition } from 'remeda';
import { isTab, TABS_ROUTE_NAME } from '../hooks/useAppNavigation';
import { ROUTES } from './routes';

export const [TAB_ROUTES, STACK_ROUTES] = partition(ROUTES, (route) => isTab(route.name));

const toPathsByName = (routes) => mapToObj(routes, (route) => [route.name, route.path]);

export default {
  prefixes: ['bluebell://'],
  config: {
    // Puts the tabs under a screen that was opened by its URL, so that Back has somewhere to go.
    initialRouteName: TABS_ROUTE_NAME,
    screens: { [TABS_ROUTE_NAME]: { screens: toPathsByName(TAB_ROUTES) }, ...toPathsByName(STACK_ROUTES) },
  },
};
