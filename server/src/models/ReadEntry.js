import { DataTypes } from 'sequelize';

export const defineReadEntry = (sequelize) =>
  sequelize.define('ReadEntry', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    mangaId: { type: DataTypes.UUID, primaryKey: true },
    source: DataTypes.TEXT,
    updatedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
  });
