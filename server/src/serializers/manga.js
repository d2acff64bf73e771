export const serializeManga = (manga) => ({
  id: manga.id,
  title: manga.title,
  author: manga.author,
  coverUrl: manga.coverUrl,
  readerCount: manga.readerCount,
});

export const serializeSearchResult = (manga) => ({
  ...serializeManga(manga),
  matchedKeyword: manga.matchedKeyword ?? null,
});

export const serializeAdminManga = (manga) => ({
  ...serializeManga(manga),
  keywords: manga.keywords,
});
