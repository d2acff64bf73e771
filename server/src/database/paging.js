import { col, fn, Op, where } from 'sequelize';
import { createInvalidRequestError } from '../errors.js';

// No id sorts below this one, so `before` alone returns strictly older rows.
const LOWEST_UUID = '00000000-0000-0000-0000-000000000000';

const parseBefore = (before) => {
  const date = new Date(before);
  const year = date.getUTCFullYear();
  // The date-time format allows leap seconds, which give NaN, and year 0, which PostgreSQL refuses.
  const isSupported = year >= 1 && year <= 9999;
  if (!isSupported) {
    throw createInvalidRequestError(
      `before must be a time in the years 1 to 9999, received "${before}"`,
    );
  }
  return date.toISOString();
};

export const parsePageQuery = ({ before, beforeId = LOWEST_UUID, limit }) => ({
  before: before ? parseBefore(before) : 'infinity',
  beforeId,
  limit,
});

/** Builds a page from up to `limit + 1` rows; the extra row shows that a next page exists. */
export const buildPage = (rows, limit, [timeAttribute, idAttribute] = ['createdAt', 'id']) => {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) {
    return { items, nextCursor: null };
  }
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: { before: lastItem[timeAttribute].toISOString(), beforeId: lastItem[idAttribute] },
  };
};

/** Runs `model.findAll(findOptions)` for one page, ordered by `cursorAttributes` descending. */
export const findPage = async (
  model,
  pageQuery,
  { cursorAttributes = ['createdAt', 'id'], ...findOptions },
) => {
  const cursorColumns = cursorAttributes.map((attribute) =>
    col(`${model.name}.${model.getAttributes()[attribute].field}`),
  );
  const isBeforeCursor = where(
    fn('ROW', ...cursorColumns),
    Op.lt,
    fn('ROW', pageQuery.before, pageQuery.beforeId),
  );
  const rows = await model.findAll({
    ...findOptions,
    where: { [Op.and]: [findOptions.where, isBeforeCursor] },
    order: cursorAttributes.map((attribute) => [attribute, 'DESC']),
    limit: pageQuery.limit + 1,
  });
  return buildPage(rows, pageQuery.limit, cursorAttributes);
};
