import { literal, Op } from 'sequelize';
import { lockRows } from '../database/locks.js';
import { findPage } from '../database/paging.js';

const buildVisibleCondition = (database, userId) => {
  const blockedUserIds = literal(
    `(SELECT blocked_id FROM blocks WHERE blocker_id = ${database.sequelize.escape(userId)})`,
  );
  return { recipientId: userId, actorId: { [Op.notIn]: blockedUserIds } };
};

export const listNotifications = (database, userId, pageQuery) =>
  findPage(database.Notification, pageQuery, {
    where: buildVisibleCondition(database, userId),
    include: [
      { association: 'actor', attributes: ['nickname'] },
      {
        association: 'review',
        attributes: ['deleted'],
        include: { association: 'manga', attributes: ['id', 'title', 'coverUrl'] },
      },
    ],
    raw: true,
    nest: true,
  });

export const countUnreadNotifications = (database, userId) =>
  database.Notification.count({
    where: { ...buildVisibleCondition(database, userId), read: false },
  });

export const markNotificationsRead = (database, userId, notificationIds) =>
  database.sequelize.transaction(async (transaction) => {
    const where = { recipientId: userId, id: notificationIds };
    await lockRows(database.Notification, where, transaction);
    await database.Notification.update({ read: true }, { where, transaction });
  });
