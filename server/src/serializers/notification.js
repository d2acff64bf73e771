import { getDisplayName } from '../utils/text.js';

export const serializeNotification = (notification) => ({
  id: notification.id,
  type: 'like',
  actorNickname: getDisplayName(notification.actor.nickname),
  reviewId: notification.reviewId,
  mangaId: notification.review.manga.id,
  mangaTitle: notification.review.manga.title,
  coverUrl: notification.review.manga.coverUrl,
  reviewRemoved: notification.review.deleted,
  read: notification.read,
  createdAt: notification.createdAt.toISOString(),
});
