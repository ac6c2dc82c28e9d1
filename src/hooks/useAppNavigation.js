import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { isNullish, omitBy } from 'remeda';
import { TABS } from '../constants/menu';

export const TABS_ROUTE_NAME = 'Tabs';

export function isTab(routeName) {
  return TABS.some((tab) => tab.name === routeName);
}

/** Navigation by route name, for tabs and stack screens alike. Params go into the URL, so they must be strings. */
export default function useAppNavigation() {
  const navigation = useNavigation();

  return useMemo(() => {
    function dispatchAction(createStackAction, name, params = {}) {
      const definedParams = omitBy(params, isNullish);
      if (isTab(name)) {
        navigation.dispatch(StackActions.popTo(TABS_ROUTE_NAME, { screen: name, params: definedParams }));
      } else navigation.dispatch(createStackAction(name, definedParams));
    }
    return {
      openScreen: (name, params) => dispatchAction(StackActions.push, name, params),
      replaceScreen: (name, params) => dispatchAction(StackActions.replace, name, params),
      goBack: () => navigation.goBack(),
    };
  }, [navigation]);
}
