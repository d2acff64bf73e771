import { DataTypes } from 'sequelize';
import { createIdAttribute } from './createIdAttribute.js';

export const defineReview = (sequelize) =>
  sequelize.define(
    'Review',
    {
      id: createIdAttribute(),
      userId: DataTypes.UUID,
      mangaId: DataTypes.UUID,
      authorNickname: DataTypes.TEXT,
      text: DataTypes.TEXT,
      likeCount: { type: DataTypes.INTEGER, defaultValue: 0 },
      deleted: { type: DataTypes.BOOLEAN, defaultValue: false },
      removedTextHash: DataTypes.TEXT,
      editedAt: DataTypes.DATE,
    },
    // Text for a response comes from services/visibleReviews.js, which applies the masking rule.
    { defaultScope: { attributes: { exclude: ['text'] } } },
  );
