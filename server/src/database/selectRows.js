import { QueryTypes } from 'sequelize';

/** Runs a SELECT whose `$name` placeholders are bound from `bind`. */
export const selectRows = (database, sql, bind, transaction) =>
  database.sequelize.query(sql, { type: QueryTypes.SELECT, bind, transaction });
