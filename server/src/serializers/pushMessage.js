export const serializePushMessage = (message) => ({
  id: message.id,
  title: message.title,
  body: message.body,
  mangaId: message.mangaId,
});
