import { useServices } from '../../../hooks/useServices';
import MangaForm from './MangaForm';

/** Adds a manga. With a `requestId` parameter, it also approves that request. */
const NewMangaScreen = ({ route }) => {
  const { requestId, title, author } = route.params;
  const { catalog, showToast } = useServices();

  const addManga = async (fields) => {
    if (requestId) {
      await catalog.approveRequest(requestId, fields);
    } else {
      await catalog.createManga(fields);
    }
    showToast({ message: 'Added to the catalog' });
  };

  return (
    <MangaForm
      title="Add to catalog"
      submitLabel={requestId ? 'Approve' : 'Save'}
      initialManga={{ title, author }}
      onSubmit={addManga}
    />
  );
};

export default NewMangaScreen;
