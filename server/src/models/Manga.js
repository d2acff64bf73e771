import { DataTypes } from 'sequelize';
import { createIdAttribute } from './createIdAttribute.js';

export const defineManga = (sequelize) =>
  sequelize.define(
    'Manga',
    {
      id: createIdAttribute(),
      title: DataTypes.TEXT,
      titleLower: DataTypes.TEXT,
      author: DataTypes.TEXT,
      authorLower: DataTypes.TEXT,
      keywords: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      coverUrl: DataTypes.TEXT,
      readerCount: { type: DataTypes.INTEGER, defaultValue: 0 },
    },
    { tableName: 'manga' },
  );
