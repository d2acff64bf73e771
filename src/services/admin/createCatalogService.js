import { PENDING_REQUEST_LIST } from '../../constants/lists';
import { mergeManga } from '../../stores/cache/recordUpdates';

const withId = (id, body) => ({ params: { path: { id } }, body });

/** The operator's catalog and title request actions. */
export const createCatalogService = ({ api, cacheWriter, listLoader }) => {
  const fetchManga = (mangaId) => api.GET('/admin/manga/{id}', withId(mangaId));

  /** @param {import('../api/generated/types').MangaFields} fields */
  const createManga = (fields) => api.POST('/admin/manga', { body: fields });

  const updateManga = async (mangaId, fields) => {
    const { data: manga } = await api.PUT('/admin/manga/{id}', withId(mangaId, fields));
    cacheWriter.applyConfirmedUpdate((cache) => mergeManga(cache, [manga]));
  };

  const deleteManga = (mangaId) => api.DELETE('/admin/manga/{id}', withId(mangaId));

  /** `body` holds the fields of a new manga, or `{ mangaId }` to link an existing one. */
  const approveRequest = async (requestId, body) => {
    await api.POST('/admin/title-requests/{id}/approve', withId(requestId, body));
    listLoader.removeItem(PENDING_REQUEST_LIST.key, requestId);
  };

  const rejectRequest = async (requestId) => {
    await api.POST('/admin/title-requests/{id}/reject', withId(requestId));
    listLoader.removeItem(PENDING_REQUEST_LIST.key, requestId);
  };

  return { fetchManga, createManga, updateManga, deleteManga, approveRequest, rejectRequest };
};
