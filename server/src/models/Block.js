import { DataTypes } from 'sequelize';
import { createIdAttribute } from './createIdAttribute.js';

export const defineBlock = (sequelize) =>
  sequelize.define('Block', {
    id: createIdAttribute(),
    blockerId: DataTypes.UUID,
    blockedId: DataTypes.UUID,
    // A copy, so that a block does not reveal the blocked user's later nicknames.
    nickname: DataTypes.TEXT,
  });
