import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import palette, { IS_DARK } from '../constants/palette';
import { TABS_ROUTE_NAME } from '../hooks/useAppNavigation';
import useIsWide from '../hooks/useIsWide';
import linking, { STACK_ROUTES } from './linking';
import RouteScreen from './RouteScreen';
import Sidebar from './Sidebar';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, dark: IS_DARK, colors: { ...DefaultTheme.colors, background: palette.page } };
const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · Bluebell` : 'Bluebell') };

export default function AppNavigator() {
  const isWide = useIsWide();

  const renderLayout = ({ state, navigation, children }) => (
    <View style={styles.shell}>
      {isWide && <Sidebar state={state} navigation={navigation} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );

  return (
    <NavigationContainer linking={linking} theme={THEME} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator layout={renderLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name={TABS_ROUTE_NAME} component={TabNavigator} />
        {STACK_ROUTES.map(({ name, title }) => (
          <Stack.Screen key={name} name={name} component={RouteScreen} options={{ title }} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
