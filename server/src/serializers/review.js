import { getDisplayName } from '../utils/text.js';

export const serializeReview = (review) => ({
  id: review.id,
  mangaId: review.mangaId,
  mangaTitle: review.mangaTitle,
  mangaAuthor: review.mangaAuthor,
  coverUrl: review.coverUrl,
  authorNickname: getDisplayName(review.authorNickname),
  text: review.text,
  masked: review.text === null,
  likeCount: review.likeCount,
  likedByMe: review.likedByMe,
  isOwn: review.isOwn,
  createdAt: review.createdAt.toISOString(),
  editedAt: review.editedAt?.toISOString() ?? null,
});

export const serializeAdminReview = (review) => ({
  ...serializeReview(review),
  masked: review.masked,
  author: review.author,
  reports: review.reports,
});
