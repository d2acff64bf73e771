import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { TAB_ROLE } from '../constants/accessibility';
import { colors, radii, sizes, spacing } from '../styles/theme';

const ICONS_BY_ROUTE = { Public: 'comment-quote', Mine: 'book-open-page-variant', Settings: 'cog' };

const TabBar = ({ state, navigation, insets }) => {
  const selectTab = (route) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textMuted';
        const icon = ICONS_BY_ROUTE[route.name];
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={route.name}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            </View>
            <AppText variant="badge" color={color}>
              {route.name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.screenEdge,
    backgroundColor: colors.tabBarBackground,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs / 2,
    minHeight: sizes.tabBar,
    paddingTop: spacing.sm,
  },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.tabBarBackground,
  },
  selectedIndicator: { backgroundColor: colors.surfaceRaised },
});

export default TabBar;
