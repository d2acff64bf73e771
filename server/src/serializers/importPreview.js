import { serializeManga } from './manga.js';

export const serializeImportPreview = (preview) => ({
  matchedManga: preview.matchedManga.map(serializeManga),
  ambiguousTitles: preview.ambiguousTitles.map(({ title, candidates }) => ({
    title,
    candidates: candidates.map(serializeManga),
  })),
  unmatchedTitles: preview.unmatchedTitles,
  skippedCount: preview.skippedCount,
});
