import { getDisplayName } from '../utils/text.js';
import { serializeManga } from './manga.js';

export const serializeTitleRequest = (titleRequest) => ({
  id: titleRequest.id,
  title: titleRequest.title,
  author: titleRequest.author,
  note: titleRequest.note,
  status: titleRequest.status,
  mangaId: titleRequest.mangaId,
  createdAt: titleRequest.createdAt.toISOString(),
  decidedAt: titleRequest.decidedAt?.toISOString() ?? null,
});

export const serializeAdminTitleRequest = (titleRequest) => ({
  ...serializeTitleRequest(titleRequest),
  requesterNickname: getDisplayName(titleRequest.user.nickname),
  similarManga: titleRequest.similarManga.map(serializeManga),
});
