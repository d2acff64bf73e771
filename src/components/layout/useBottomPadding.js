import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../styles/theme';

/** Returns the style that keeps content clear of the home indicator, unless the tab bar does. */
export const useBottomPadding = () => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return { paddingBottom: spacing.lg + (isAboveTabBar ? 0 : insets.bottom) };
};
