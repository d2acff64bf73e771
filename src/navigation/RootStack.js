import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import MoveAccountScreen from '../screens/account/MoveAccountScreen';
import AdminScreen from '../screens/admin/AdminScreen';
import EditMangaScreen from '../screens/admin/catalog/EditMangaScreen';
import NewMangaScreen from '../screens/admin/catalog/NewMangaScreen';
import BlockListScreen from '../screens/BlockListScreen';
import ComposeScreen from '../screens/compose/ComposeScreen';
import ImportListScreen from '../screens/importList/ImportListScreen';
import ImportPreviewScreen from '../screens/importList/ImportPreviewScreen';
import MangaDetailScreen from '../screens/mangaDetail/MangaDetailScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import RulesScreen from '../screens/RulesScreen';
import SearchScreen from '../screens/search/SearchScreen';
import MyRequestsScreen from '../screens/titleRequests/MyRequestsScreen';
import TitleRequestScreen from '../screens/titleRequests/TitleRequestScreen';
import { colors } from '../styles/theme';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.background },
};

const RootStack = () => {
  const isMotionReduced = useReducedMotion();
  const screenOptions = { headerShown: false, animation: isMotionReduced ? 'fade' : 'default' };
  // Search slides up like a modal but stays a stack card, so toasts draw above it on iOS.
  const searchOptions = { animation: isMotionReduced ? 'fade' : 'slide_from_bottom' };

  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="MangaDetail" component={MangaDetailScreen} />
        <Stack.Screen name="Search" component={SearchScreen} options={searchOptions} />
        <Stack.Screen name="Compose" component={ComposeScreen} />
        <Stack.Screen name="TitleRequest" component={TitleRequestScreen} />
        <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="MoveAccount" component={MoveAccountScreen} />
        <Stack.Screen name="ImportList" component={ImportListScreen} />
        <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
        <Stack.Screen name="BlockList" component={BlockListScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="Admin" component={AdminScreen} />
        <Stack.Screen name="NewManga" component={NewMangaScreen} />
        <Stack.Screen name="EditManga" component={EditMangaScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
