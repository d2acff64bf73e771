import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Notice from '../../components/Notice';
import { useDraftsStore } from '../../hooks/useStores';
import { spacing } from '../../styles/theme';

const selectRejectedDrafts = (state) =>
  Object.values(state.draftsByMangaId).filter((draft) => draft.errorCode);

/** Links to each review that could not be sent, since its manga may not be in the list. */
const RejectedDraftNotices = () => {
  const navigation = useNavigation();
  const drafts = useDraftsStore(selectRejectedDrafts);

  return drafts.map(({ manga }) => (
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

export default RejectedDraftNotices;
