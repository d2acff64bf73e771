import { REPORTED_REVIEWS_KEY, UNREPORTED_REVIEWS_KEY } from '../constants/lists';
import { getDisplayName } from '../utils/text';

/** The operator's moderation actions. Each updates the loaded lists, which keeps their position. */
export const createModerationService = ({ api, listLoader, reviewLoader }) => {
  const sendAction = (method, path, id) => api.request(method, path, { params: { path: { id } } });

  const transformReviews = (transform) => {
    listLoader.transformItems(REPORTED_REVIEWS_KEY, transform);
    listLoader.transformItems(UNREPORTED_REVIEWS_KEY, transform);
    reviewLoader.reloadCachedReviews();
  };

  const updateAuthor = (userId, changes) => {
    const applyChanges = (review) => {
      const author = { ...review.author, ...changes };
      return { ...review, author, authorNickname: getDisplayName(author.nickname) };
    };
    transformReviews((reviews) =>
      reviews.map((review) => (review.author.id === userId ? applyChanges(review) : review)),
    );
  };

  const fetchSummary = () => api.GET('/admin/summary');

  const deleteReview = async (reviewId) => {
    await sendAction('delete', '/admin/reviews/{id}', reviewId);
    transformReviews((reviews) => reviews.filter((review) => review.id !== reviewId));
  };

  const dismissReports = async (reviewId) => {
    await sendAction('delete', '/admin/reviews/{id}/reports', reviewId);
    listLoader.removeItem(REPORTED_REVIEWS_KEY, reviewId);
  };

  const setUserBanned = async (userId, banned) => {
    await sendAction(banned ? 'put' : 'delete', '/admin/users/{id}/ban', userId);
    updateAuthor(userId, { banned });
  };

  const clearNickname = async (userId) => {
    await sendAction('delete', '/admin/users/{id}/nickname', userId);
    updateAuthor(userId, { nickname: '' });
  };

  const deleteUser = async (userId) => {
    await sendAction('delete', '/admin/users/{id}', userId);
    transformReviews((reviews) => reviews.filter((review) => review.author.id !== userId));
  };

  return { fetchSummary, deleteReview, dismissReports, setUserBanned, clearNickname, deleteUser };
};
