import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Cover from '../../components/manga/Cover';
import { READ_BADGE } from '../../constants/badges';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { useCacheStore, usePendingWritesStore } from '../../hooks/useStores';
import { selectReaderCount } from '../../stores/selectors';
import { shadows, sizes, spacing } from '../../styles/theme';
import { countCharacters, formatQuantity } from '../../utils/text';

const MAX_HEADING_LENGTH = 48;

const MangaSummary = ({ manga, isRead }) => {
  const writes = usePendingWritesStore((state) => state.writes);
  const readerCount = useCacheStore((cache) => selectReaderCount(cache, writes, manga.id));
  const isLongTitle = countCharacters(manga.title) > MAX_HEADING_LENGTH;
  const isSideBySide = !useIsTextEnlarged() && !isLongTitle;

  return (
    <View style={[styles.summary, isSideBySide && styles.sideBySide]}>
      <Cover title={manga.title} coverUrl={manga.coverUrl} size="large" style={styles.cover} />
      <View style={styles.details}>
        <AppText role="heading" variant={isLongTitle ? 'itemTitle' : 'heading'}>
          {manga.title}
        </AppText>
        {manga.author !== '' && (
          <AppText variant="bodySmall" color="textBody">
            {manga.author}
          </AppText>
        )}
        <View style={styles.badges}>
          {readerCount !== undefined && (
            <Badge icon="account-multiple" label={formatQuantity(readerCount, 'reader')} />
          )}
          {isRead && <Badge {...READ_BADGE} />}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, marginBottom: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  cover: { alignSelf: 'flex-start', boxShadow: shadows.floating },
  details: { flexShrink: 1, justifyContent: 'flex-end', gap: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    minHeight: sizes.badge,
    marginTop: spacing.sm,
  },
});

export default MangaSummary;
