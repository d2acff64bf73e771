import { useCallback, useState } from 'react';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Screen from '../../../components/layout/Screen';
import StackHeader from '../../../components/layout/StackHeader';
import ConfirmationSheet from '../../../components/overlays/ConfirmationSheet';
import MangaPlaceholder from '../../../components/states/MangaPlaceholder';
import { useRequest } from '../../../hooks/useRequest';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { formatQuantity } from '../../../utils/text';
import MangaForm from './MangaForm';

const EditMangaScreen = ({ route }) => {
  const { mangaId } = route.params;
  const { catalog, showToast } = useServices();
  const deleteSheet = useSheet();
  const [isDeleted, setIsDeleted] = useState(false);
  const mangaRequest = useRequest(
    useCallback(() => catalog.fetchManga(mangaId), [catalog, mangaId]),
  );
  const manga = mangaRequest.data;

  if (!manga) {
    return (
      <Screen>
        <StackHeader title="Edit title" />
        <MangaPlaceholder error={mangaRequest.error} onRetry={mangaRequest.reloadData} />
      </Screen>
    );
  }

  const saveManga = async (fields) => {
    await catalog.updateManga(mangaId, fields);
    showToast({ message: 'Title saved' });
  };

  const deleteManga = async () => {
    await catalog.deleteManga(mangaId);
    showToast({ message: 'Title deleted' });
    setIsDeleted(true);
  };

  return (
    <MangaForm
      title="Edit title"
      submitLabel="Save"
      initialManga={manga}
      isDeleted={isDeleted}
      onSubmit={saveManga}
    >
      {manga.readerCount > 0 ? (
        <AppText variant="caption" color="textMuted" isCentered>
          This title has {formatQuantity(manga.readerCount, 'reader')}, so it can't be deleted.
        </AppText>
      ) : (
        <Button
          isLarge
          isDestructive
          icon="trash-can-outline"
          label="Delete this title"
          onPress={deleteSheet.open}
        />
      )}
      <ConfirmationSheet
        sheet={deleteSheet}
        title="Delete this title?"
        message={`“${manga.title}” will be removed from the catalog.`}
        confirmLabel="Delete title"
        onConfirm={deleteManga}
      />
    </MangaForm>
  );
};

export default EditMangaScreen;
