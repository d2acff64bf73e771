import { DataTypes } from 'sequelize';

export const defineReport = (sequelize) =>
  sequelize.define('Report', {
    reviewId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    reason: DataTypes.TEXT,
  });
