import { DataTypes } from 'sequelize';
import { createIdAttribute } from './createIdAttribute.js';

export const defineUser = (sequelize) =>
  sequelize.define('User', {
    id: createIdAttribute(),
    tokenHash: DataTypes.TEXT,
    recoveryCodeHash: DataTypes.TEXT,
    nickname: { type: DataTypes.TEXT, defaultValue: '' },
    role: { type: DataTypes.TEXT, defaultValue: 'reader' },
    banned: { type: DataTypes.BOOLEAN, defaultValue: false },
    pushToken: DataTypes.TEXT,
    notifyLikes: { type: DataTypes.BOOLEAN, defaultValue: true },
  });
