import { getDisplayName } from '../utils/text.js';

export const serializeBlock = (block) => ({
  id: block.id,
  nickname: getDisplayName(block.nickname),
  createdAt: block.createdAt.toISOString(),
});
