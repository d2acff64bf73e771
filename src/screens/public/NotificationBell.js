import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import { useCacheStore } from '../../hooks/useStores';
import { colors, radii, spacing } from '../../styles/theme';

const MAX_DISPLAYED_COUNT = 99;

const NotificationBell = () => {
  const navigation = useNavigation();
  const unreadCount = useCacheStore((cache) => cache.me?.unreadNotificationCount ?? 0);

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={styles.count}>
          <AppText variant="badge" color="textOnAccent" allowFontScaling={false}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.likeActive,
  },
});

export default NotificationBell;
