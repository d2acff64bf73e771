import Ajv from 'ajv';
import { snakeCase } from 'es-toolkit';
import { readApiSpec } from '../apiSpec.js';

// `verbose` adds the invalid value to each error as `data`.
const ajv = new Ajv({ strict: false, verbose: true });
const validateMangaFields = ajv.compile({
  $ref: '#/components/schemas/MangaFields',
  components: readApiSpec().components,
});

const describeCell = ({ instancePath }) => {
  const [, fieldName, entryIndex] = instancePath.split('/');
  const columnName = snakeCase(fieldName);
  return entryIndex === undefined ? columnName : `${columnName} entry ${Number(entryIndex) + 1}`;
};

const describeViolation = ({ keyword, params, data, message }) => {
  switch (keyword) {
    case 'minLength':
      return 'must not be blank';
    case 'maxLength':
      return `must have at most ${params.limit} characters, received ${[...data].length}`;
    case 'maxItems':
      return `must have at most ${params.limit} entries, received ${data.length}`;
    // CoverUrl is the only schema in MangaFields that has a pattern.
    case 'pattern':
      return `must start with https:// and contain no spaces, received "${data}"`;
    default:
      return message;
  }
};

/**
 * Validates `fields` against the schema of POST /admin/manga.
 * @returns A message that names the CSV column, or null.
 */
export const findMangaFieldsError = (fields) => {
  if (validateMangaFields(fields)) {
    return null;
  }
  const [error] = validateMangaFields.errors;
  return `${describeCell(error)} ${describeViolation(error)}`;
};
