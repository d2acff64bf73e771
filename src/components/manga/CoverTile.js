import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useManga } from '../../hooks/useStores';
import { colors, spacing } from '../../styles/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Touchable from '../Touchable';
import Cover from './Cover';

/** One cell of a cover grid. `badge` holds Badge props, and `onPress` receives the manga's id. */
const CoverTile = ({ mangaId, badge, onPress }) => {
  const manga = useManga(mangaId);
  return (
    <Touchable
      aria-label={badge ? `${manga.title}, ${badge.label}` : manga.title}
      onPress={() => onPress(mangaId)}
      style={styles.tile}
    >
      <Cover title={manga.title} coverUrl={manga.coverUrl} size="fill" />
      <AppText variant="captionStrong" numberOfLines={1}>
        {manga.title}
      </AppText>
      {badge && (
        <View style={styles.badgeArea}>
          <Badge {...badge} style={styles.badge} />
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: { gap: spacing.sm, marginHorizontal: spacing.gridCell, marginBottom: spacing.lg },
  badgeArea: { position: 'absolute', inset: spacing.xs, alignItems: 'flex-start' },
  badge: { backgroundColor: colors.coverOverlay, gap: spacing.xs / 2, paddingLeft: spacing.xs },
});

export default memo(CoverTile);
