import { CommonActions, getFocusedRouteNameFromRoute, StackActions } from '@react-navigation/native';
import { Fragment, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText';
import BrandMark from '../components/BrandMark';
import Row from '../components/Row';
import { SIDEBAR_WIDTH, SPACE } from '../constants/layout';
import palette from '../constants/palette';
import { isTab, TABS_ROUTE_NAME } from '../hooks/useAppNavigation';
import { ROUTES_BY_NAME } from './routes';
import SidebarItem from './SidebarItem';
import useMenu from './useMenu';

const isPinned = ({ name }) => name === 'Settings';
const getFirstPathSegment = ({ name }) => ROUTES_BY_NAME[name].path.split('/')[0];

/** The item under whose path the topmost screen lies, or else the tab from which the stack was opened. */
function findActiveName([tabsRoute, ...stackRoutes], items) {
  const findItem = (route) => items.find((item) => getFirstPathSegment(item) === getFirstPathSegment(route));
  return stackRoutes.map(findItem).findLast(Boolean)?.name ?? getFocusedRouteNameFromRoute(tabsRoute) ?? 'Home';
}

/** Each item starts a new stack, so that screens do not accumulate over a working day. */
function createOpenAction(name) {
  if (isTab(name)) return StackActions.popTo(TABS_ROUTE_NAME, { screen: name });
  return (state) => CommonActions.reset({ ...state, index: 1, routes: [state.routes[0], { name }] });
}

/** `state` and `navigation` are the root stack's, whose first route is always the tabs. */
export default function Sidebar({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const { tabs, sections } = useMenu();
  const menuItems = sections.flatMap((section) => section.items);
  const activeName = findActiveName(state.routes, [...tabs, ...menuItems]);

  const openItem = useCallback((name) => navigation.dispatch(createOpenAction(name)), [navigation]);

  const renderItem = ({ name, title, icon }) => (
    <SidebarItem key={name} name={name} title={title} icon={icon} isActive={name === activeName} onOpen={openItem} />
  );

  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap={SPACE.md} style={styles.brand}>
        <BrandMark />
        <AppText variant="title" color="accent">
          Bluebell
        </AppText>
      </Row>
      <ScrollView contentContainerStyle={styles.items}>
        {tabs.filter((tab) => tab.name !== 'More').map(renderItem)}
        {sections.map((section) => (
          <Fragment key={section.title}>
            <AppText variant="overline" color="muted" style={styles.sectionTitle}>
              {section.title}
            </AppText>
            {section.items.filter((item) => !isPinned(item)).map(renderItem)}
          </Fragment>
        ))}
      </ScrollView>
      <View style={styles.pinnedItems}>{menuItems.filter(isPinned).map(renderItem)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderRightColor: palette.cardEdge,
    backgroundColor: palette.card,
  },
  brand: { paddingHorizontal: SPACE.xl, paddingTop: 20, paddingBottom: SPACE.md },
  items: { paddingHorizontal: 14, paddingBottom: SPACE.lg },
  pinnedItems: { paddingHorizontal: 14, paddingVertical: SPACE.xs, borderTopWidth: 1, borderTopColor: palette.divider },
  sectionTitle: { paddingHorizontal: SPACE.md, paddingTop: 14, paddingBottom: SPACE.xs },
});
