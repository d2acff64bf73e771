const buildSection = (label, rows) => (rows.length > 0 ? [{ type: 'label', label }, ...rows] : []);

const buildMangaRow = (manga) => ({ type: 'manga', manga });

/**
 * Flattens a preview into list rows. Titles that need a decision come first.
 * @param {import('../../services/api/generated/types').ImportPreview} preview
 */
export const buildPreviewRows = ({ matchedManga, ambiguousTitles, unmatchedTitles }) => {
  const ambiguousRows = ambiguousTitles.flatMap(({ title, candidates }) => [
    { type: 'question', title, candidateCount: candidates.length },
    ...candidates.map(buildMangaRow),
  ]);
  const unmatchedRows = unmatchedTitles.map((title) => ({ type: 'unmatched', title }));

  return [
    ...buildSection('To check', ambiguousRows),
    ...buildSection('Ready to add', matchedManga.map(buildMangaRow)),
    ...buildSection('Not found', unmatchedRows),
  ].map((row, index) => ({ ...row, id: String(index) }));
};
