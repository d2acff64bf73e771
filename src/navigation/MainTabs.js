import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { usePushEvents } from '../hooks/usePushEvents';
import WelcomeSheet from '../screens/account/WelcomeSheet';
import MineScreen from '../screens/mine/MineScreen';
import PublicScreen from '../screens/public/PublicScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const MainTabs = () => {
  usePushEvents();
  return (
    <>
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tabs.Screen name="Public" component={PublicScreen} />
        <Tabs.Screen name="Mine" component={MineScreen} />
        <Tabs.Screen name="Settings" component={SettingsScreen} />
      </Tabs.Navigator>
      <WelcomeSheet />
    </>
  );
};

export default MainTabs;
