import { DataTypes } from 'sequelize';
import { createIdAttribute } from './createIdAttribute.js';

export const definePushMessage = (sequelize) =>
  sequelize.define('PushMessage', {
    id: createIdAttribute(),
    recipientId: DataTypes.UUID,
    actorId: DataTypes.UUID,
    mangaId: DataTypes.UUID,
    title: DataTypes.TEXT,
    body: DataTypes.TEXT,
  });
