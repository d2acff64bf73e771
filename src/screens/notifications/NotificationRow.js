import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import IconCircle from '../../components/IconCircle';
import Cover from '../../components/manga/Cover';
import RelativeTime from '../../components/RelativeTime';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../styles/theme';

const NotificationRow = ({ notification }) => {
  const navigation = useNavigation();
  const { actorNickname, mangaId, mangaTitle, coverUrl, reviewRemoved, isNew } = notification;

  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('MangaDetail', { mangaId })}
      style={[styles.row, isNew && styles.newRow]}
    >
      <IconCircle icon="heart" color={reviewRemoved ? 'textMuted' : 'likeActive'} />
      <View style={styles.text}>
        <AppText variant="bodySmall" color="textBody" numberOfLines={4}>
          <AppText variant="bodySmallStrong">{actorNickname}</AppText> liked your review of{' '}
          <AppText variant="bodySmallStrong">{mangaTitle}</AppText>
        </AppText>
        <AppText variant="caption" color="textMuted">
          <RelativeTime timestamp={notification.createdAt} />
          {reviewRemoved && ' · review removed'}
        </AppText>
      </View>
      <Cover title={mangaTitle} coverUrl={coverUrl} size="tiny" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  newRow: { backgroundColor: colors.surface },
  text: { flex: 1 },
});

export default NotificationRow;
