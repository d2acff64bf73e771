import { NOTIFICATION_LIST } from '../constants/lists';
import { logUnexpectedError } from './api/ApiError';

export const createNotificationService = ({ api, account, listLoader, readListLoader }) => {
  const inFlightIds = new Set();

  /** A failure leaves the notifications unread, so they are marked when they are next seen. */
  const markAsRead = async (notificationIds) => {
    const ids = notificationIds.filter((id) => !inFlightIds.has(id));
    if (ids.length === 0) {
      return;
    }
    ids.forEach((id) => inFlightIds.add(id));
    try {
      await api.PUT('/notifications/read', { body: { ids } });
      listLoader.transformItems(NOTIFICATION_LIST.key, (items) =>
        items.map((item) => (ids.includes(item.id) ? { ...item, read: true } : item)),
      );
      await account.loadMe();
    } catch (error) {
      logUnexpectedError(error);
    } finally {
      ids.forEach((id) => inFlightIds.delete(id));
    }
  };

  /** Reloads what a new like changes: the unread count, the list and the review's like count. */
  const reloadAfterLike = (mangaId) =>
    Promise.all([
      account.loadMe(),
      listLoader.loadFirstPage(NOTIFICATION_LIST),
      readListLoader.loadMangaDetail(mangaId),
    ]).catch(logUnexpectedError);

  return { markAsRead, reloadAfterLike };
};
