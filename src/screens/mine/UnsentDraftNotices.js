import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Notice from '../../components/Notice';
import { useReadMangaIds } from '../../hooks/useReadEntries';
import { useDraftsStore } from '../../hooks/useStores';
import { spacing } from '../../styles/theme';

/** Links to each draft that failed to send or whose manga has no cover in the list. */
const UnsentDraftNotices = () => {
  const navigation = useNavigation();
  const readMangaIds = useReadMangaIds();
  // Selecting the manga and not the drafts avoids a render on each keystroke in Compose.
  const mangaList = useDraftsStore((state) =>
    Object.values(state.draftsByMangaId)
      .filter((draft) => draft.errorCode || !readMangaIds.has(draft.manga.id))
      .map((draft) => draft.manga),
  );

  return mangaList.map((manga) => (
    <Notice
      key={manga.id}
      icon="file-document-edit-outline"
      color="warning"
      message={`Your review of ${manga.title} wasn't sent.`}
      action={{
        label: 'Open draft',
        onPress: () => navigation.navigate('Compose', { mangaId: manga.id }),
      }}
      style={styles.notice}
    />
  ));
};

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});

export default UnsentDraftNotices;
