import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TAB_ROUTES } from './linking';
import RouteScreen from './RouteScreen';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

// On the web an inactive tab is only covered, so the Tab key would still reach its controls.
const getScreenOptions = ({ navigation, route }) => {
  const { routes, index } = navigation.getState();
  return { headerShown: false, sceneStyle: routes[index].key === route.key ? undefined : { visibility: 'hidden' } };
};

export default function TabNavigator() {
  return (
    <Tab.Navigator
      initialRouteName="Home"
      backBehavior="fullHistory"
      screenOptions={getScreenOptions}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map(({ name, title }) => (
        <Tab.Screen key={name} name={name} component={RouteScreen} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}
