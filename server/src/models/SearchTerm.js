import { DataTypes } from 'sequelize';

// One row for each name of a manga. `position` is 0 for the title and n for the nth keyword.
// The table is separate from manga so that a readerCount update does not rewrite its indexes.
export const defineSearchTerm = (sequelize) =>
  sequelize.define(
    'SearchTerm',
    {
      mangaId: { type: DataTypes.UUID, primaryKey: true },
      position: { type: DataTypes.SMALLINT, primaryKey: true },
      term: DataTypes.TEXT,
      searchText: DataTypes.TEXT,
      grams: DataTypes.ARRAY(DataTypes.TEXT),
    },
    { timestamps: false },
  );
