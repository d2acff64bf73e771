import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useDraft } from '../../hooks/useStores';

/** Holds the editor's text, and stores it as a draft whenever it differs from `savedText`. */
export const useReviewDraft = (manga, savedText) => {
  const { drafts } = useServices();
  const draft = useDraft(manga.id);
  // `revision` increases when the text is replaced other than by typing.
  const [editor, setEditor] = useState({
    text: draft?.text ?? savedText,
    isEdited: draft !== undefined,
    revision: 0,
  });

  const showSavedText = () =>
    setEditor({ text: savedText, isEdited: false, revision: editor.revision + 1 });

  // A newer review can arrive from the server after the editor has opened.
  if (!editor.isEdited && !draft && editor.text !== savedText) {
    showSavedText();
  }

  const changeText = (text) => {
    setEditor({ ...editor, text, isEdited: true });
    // A blank draft would make the editor open empty over the saved review.
    if (text.trim() === '' || text.trim() === savedText) {
      drafts.deleteDraft(manga.id);
    } else {
      drafts.saveDraft({ ...draft, manga, text });
    }
  };

  const discardDraft = () => {
    drafts.deleteDraft(manga.id);
    showSavedText();
  };

  return { text: editor.text, revision: editor.revision, draft, changeText, discardDraft };
};
