import { attemptAsync } from 'es-toolkit';
import { PENDING_REQUEST_LIST } from '../constants/lists';
import { mergeManga } from '../stores/cache/recordUpdates';

const NOT_PENDING_CODES = ['request_decided', 'request_not_found'];

const buildRequestOptions = (id, body) => ({ params: { path: { id } }, body });

/** Changes to the catalog: a reader's title request, and the operator's actions. */
export const createCatalogService = ({ api, cacheWriter, listLoader }) => {
  const requestTitle = (fields) => api.POST('/title-requests', { body: fields });

  const fetchManga = (mangaId) => api.GET('/admin/manga/{id}', buildRequestOptions(mangaId));

  /** @param {import('./api/generated/types').MangaFields} fields */
  const createManga = (fields) => api.POST('/admin/manga', { body: fields });

  const updateManga = async (mangaId, fields) => {
    const { data: manga } = await api.PUT(
      '/admin/manga/{id}',
      buildRequestOptions(mangaId, fields),
    );
    cacheWriter.applyConfirmedUpdate((cache) => mergeManga(cache, [manga]));
  };

  const deleteManga = (mangaId) => api.DELETE('/admin/manga/{id}', buildRequestOptions(mangaId));

  const decideRequest = async (path, requestId, body) => {
    const [error] = await attemptAsync(() => api.POST(path, buildRequestOptions(requestId, body)));
    if (!error || NOT_PENDING_CODES.includes(error.code)) {
      listLoader.removeItem(PENDING_REQUEST_LIST.key, requestId);
    }
    if (error) {
      throw error;
    }
  };

  /** `body` holds the fields of a new manga, or `{ mangaId }` to link an existing one. */
  const approveRequest = (requestId, body) =>
    decideRequest('/admin/title-requests/{id}/approve', requestId, body);

  const rejectRequest = (requestId) =>
    decideRequest('/admin/title-requests/{id}/reject', requestId);

  return {
    requestTitle,
    fetchManga,
    createManga,
    updateManga,
    deleteManga,
    approveRequest,
    rejectRequest,
  };
};
