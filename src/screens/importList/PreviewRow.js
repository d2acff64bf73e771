import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import CheckIndicator from '../../components/CheckIndicator';
import MangaRow from '../../components/manga/MangaRow';
import MenuRow from '../../components/MenuRow';
import SectionLabel from '../../components/SectionLabel';
import { READ_BADGE } from '../../constants/badges';
import { LIMITS } from '../../services/api/generated/limits';
import { spacing } from '../../styles/theme';
import { sliceCharacters } from '../../utils/text';

/** Renders one row from buildPreviewRows. */
const PreviewRow = ({ row, selectedIds, readMangaIds, onToggle }) => {
  const navigation = useNavigation();

  if (row.type === 'label') {
    return <SectionLabel label={row.label} style={[styles.row, styles.label]} />;
  }

  if (row.type === 'question') {
    return (
      <AppText variant="captionStrong" color="warning" style={styles.row}>
        {row.candidateCount === 1
          ? `Is “${row.title}” this one?`
          : `Which “${row.title}” did you read?`}
      </AppText>
    );
  }

  if (row.type === 'unmatched') {
    const title = sliceCharacters(row.title, LIMITS.requestTitle);
    return (
      <MenuRow label={title}>
        <Button
          variant="text"
          label="Request"
          aria-label={`Request ${title}`}
          onPress={() => navigation.navigate('TitleRequest', { title })}
        />
      </MenuRow>
    );
  }

  if (readMangaIds.has(row.manga.id)) {
    return (
      <MangaRow manga={row.manga} style={styles.row}>
        <Badge {...READ_BADGE} />
      </MangaRow>
    );
  }

  const isSelected = selectedIds.includes(row.manga.id);
  return (
    <MangaRow
      role="checkbox"
      aria-checked={isSelected}
      manga={row.manga}
      onPress={() => onToggle(row.manga.id)}
      style={styles.row}
    >
      <CheckIndicator isChecked={isSelected} />
    </MangaRow>
  );
};

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
  label: { marginTop: spacing.sm },
});

export default PreviewRow;
