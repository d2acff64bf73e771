export const serializePage = (page, serializeItem) => ({
  items: page.items.map(serializeItem),
  nextCursor: page.nextCursor,
});
