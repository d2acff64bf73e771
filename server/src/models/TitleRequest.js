import { DataTypes } from 'sequelize';
import { createIdAttribute } from './createIdAttribute.js';

export const defineTitleRequest = (sequelize) =>
  sequelize.define('TitleRequest', {
    id: createIdAttribute(),
    userId: DataTypes.UUID,
    title: DataTypes.TEXT,
    titleLower: DataTypes.TEXT,
    author: DataTypes.TEXT,
    note: DataTypes.TEXT,
    status: { type: DataTypes.TEXT, defaultValue: 'pending' },
    mangaId: DataTypes.UUID,
    decidedAt: DataTypes.DATE,
  });
