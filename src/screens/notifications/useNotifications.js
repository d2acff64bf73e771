import { orderBy, union } from 'es-toolkit';
import { useEffect, useMemo, useState } from 'react';
import { NOTIFICATION_LIST } from '../../constants/lists';
import { usePagedList } from '../../hooks/usePagedList';
import { useServices } from '../../hooks/useServices';

const getUnreadIds = (items) => items.filter((item) => !item.read).map((item) => item.id);

/** Returns the notification list, new items first, and marks the rows on screen as read. */
export const useNotifications = () => {
  const { notifications } = useServices();
  const list = usePagedList(NOTIFICATION_LIST);
  // FlashList reports a change of visible indexes, but not a change of the items at those indexes.
  const [visibleIndexes, setVisibleIndexes] = useState([]);

  // An item that was unread during this visit stays under "New" until the user leaves.
  const [newIds, setNewIds] = useState([]);
  const nextNewIds = union(newIds, getUnreadIds(list.items));
  if (nextNewIds.length > newIds.length) {
    setNewIds(nextNewIds);
  }

  const items = useMemo(() => {
    const flaggedItems = list.items.map((item) => ({ ...item, isNew: newIds.includes(item.id) }));
    return orderBy(flaggedItems, ['isNew'], ['desc']);
  }, [list.items, newIds]);

  useEffect(() => {
    const visibleItems = items.filter((item, index) => visibleIndexes.includes(index));
    notifications.markAsRead(getUnreadIds(visibleItems));
  }, [items, visibleIndexes, notifications]);

  const recordVisibleRows = ({ viewableItems }) =>
    setVisibleIndexes(viewableItems.map(({ index }) => index));

  return { list: { ...list, items }, recordVisibleRows };
};
