import { DataTypes } from 'sequelize';

export const createIdAttribute = () => ({
  type: DataTypes.UUID,
  defaultValue: DataTypes.UUIDV4,
  primaryKey: true,
});
