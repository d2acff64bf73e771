import { DataTypes } from 'sequelize';

export const defineLike = (sequelize) =>
  sequelize.define('Like', {
    userId: { type: DataTypes.UUID, primaryKey: true },
    reviewId: { type: DataTypes.UUID, primaryKey: true },
  });
