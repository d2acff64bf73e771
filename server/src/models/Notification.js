import { DataTypes } from 'sequelize';
import { createIdAttribute } from './createIdAttribute.js';

export const defineNotification = (sequelize) =>
  sequelize.define('Notification', {
    id: createIdAttribute(),
    recipientId: DataTypes.UUID,
    actorId: DataTypes.UUID,
    reviewId: DataTypes.UUID,
    read: { type: DataTypes.BOOLEAN, defaultValue: false },
    pushedAt: DataTypes.DATE,
  });
