import { omit } from 'es-toolkit';

/** A draft is `{ manga, text, errorCode? }`. `errorCode` is set when sending it failed. */
export const createDraftService = ({ draftsStore }) => {
  const getDrafts = () => draftsStore.getState().draftsByMangaId;
  const setDrafts = (draftsByMangaId) => draftsStore.setState({ draftsByMangaId });

  return {
    getDraft: (mangaId) => getDrafts()[mangaId],
    saveDraft: (draft) => setDrafts({ ...getDrafts(), [draft.manga.id]: draft }),
    deleteDraft: (mangaId) => setDrafts(omit(getDrafts(), [mangaId])),
  };
};
