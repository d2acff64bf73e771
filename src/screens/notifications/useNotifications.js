import { orderBy } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { NOTIFICATION_LIST } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import { useServices } from '../../hooks/useServices';
import { logUnexpectedError } from '../../services/api/ApiError';

/** Loads the notifications, and marks them as read down to the last one that has been on screen. */
export const useNotifications = () => {
  const { api, account, listLoader } = useServices();
  const list = usePagedList(NOTIFICATION_LIST);
  const [seenCount, setSeenCount] = useState(0);
  // These stay under "New" until the user leaves the screen.
  const [justReadIds, setJustReadIds] = useState([]);

  const notifications = useMemo(() => {
    const flaggedItems = list.items.map((item) => ({
      ...item,
      isNew: !item.read || justReadIds.includes(item.id),
    }));
    return orderBy(flaggedItems, ['isNew'], ['desc']);
  }, [list.items, justReadIds]);

  useEffect(() => {
    const ids = notifications
      .slice(0, seenCount)
      .filter((notification) => !notification.read)
      .map((notification) => notification.id);

    const markAsRead = async () => {
      await api.PUT('/notifications/read', { body: { ids } });
      setJustReadIds((previousIds) => [...previousIds, ...ids]);
      listLoader.transformItems(NOTIFICATION_LIST.key, (items) =>
        items.map((item) => (ids.includes(item.id) ? { ...item, read: true } : item)),
      );
      await account.loadMe();
    };

    if (ids.length > 0) {
      markAsRead().catch(logUnexpectedError);
    }
  }, [notifications, seenCount, api, account, listLoader]);

  const markVisibleAsRead = ({ viewableItems }) =>
    setSeenCount((count) => Math.max(count, ...viewableItems.map(({ index }) => index + 1)));

  return { list, notifications, markVisibleAsRead };
};
