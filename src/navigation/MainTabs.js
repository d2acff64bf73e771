import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { usePushEvents } from '../hooks/usePushEvents';
import { useAccountStore } from '../hooks/useStores';
import WelcomeSheet from '../screens/account/WelcomeSheet';
import MineScreen from '../screens/mine/MineScreen';
import PublicScreen from '../screens/public/PublicScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

const MainTabs = () => {
  const hasAcceptedRules = useAccountStore((account) => account.hasAcceptedRules);
  usePushEvents();

  return (
    <>
      <View aria-hidden={!hasAcceptedRules} collapsable={false} style={styles.tabs}>
        <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
          <Tabs.Screen name="Public" component={PublicScreen} />
          <Tabs.Screen name="Mine" component={MineScreen} />
          <Tabs.Screen name="Settings" component={SettingsScreen} />
        </Tabs.Navigator>
      </View>
      {!hasAcceptedRules && <WelcomeSheet />}
    </>
  );
};

const styles = StyleSheet.create({
  tabs: { flex: 1 },
});

export default MainTabs;
