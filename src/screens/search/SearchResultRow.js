import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Icon from '../../components/Icon';
import MangaRow from '../../components/manga/MangaRow';
import { READ_BADGE } from '../../constants/badges';
import { useReadEntry } from '../../hooks/useReadEntry';
import { spacing } from '../../styles/theme';

const SearchResultRow = ({ manga, onSelect }) => {
  const isRead = useReadEntry(manga.id) !== null;
  return (
    <MangaRow manga={manga} onPress={() => onSelect(manga.id)} style={styles.row}>
      {isRead ? <Badge {...READ_BADGE} /> : <Icon name="chevron-right" color="textMuted" />}
    </MangaRow>
  );
};

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
});

export default SearchResultRow;
