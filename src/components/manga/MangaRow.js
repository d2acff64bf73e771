import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import Cover from './Cover';

/** A cover, title and author, with `children` at the right. With `onPress` it is interactive. */
const MangaRow = ({ manga, coverSize, style, children, ...rowProps }) => {
  const Container = rowProps.onPress ? Touchable : View;
  return (
    <Container {...rowProps} style={[styles.row, style]}>
      <Cover title={manga.title} coverUrl={manga.coverUrl} size={coverSize} />
      <View style={styles.names}>
        <AppText variant="itemTitle" numberOfLines={2}>
          {manga.title}
        </AppText>
        {manga.matchedKeyword && (
          <AppText variant="caption" color="accent" numberOfLines={2}>
            {manga.matchedKeyword}
          </AppText>
        )}
        {manga.author !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {manga.author}
          </AppText>
        )}
      </View>
      {children}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: spacing.xs / 2 },
});

export default MangaRow;
