import Ajv from 'ajv';
import { readApiSpec } from '../apiSpec.js';

const ajv = new Ajv({ strict: false });
const validateMangaFields = ajv.compile({
  $ref: '#/components/schemas/MangaFields',
  components: readApiSpec().components,
});

/** Validates `fields` against the schema of POST /admin/manga, and returns a message or null. */
export const findMangaFieldsError = (fields) => {
  if (validateMangaFields(fields)) {
    return null;
  }
  const [{ instancePath, message }] = validateMangaFields.errors;
  return `${instancePath.slice(1)} ${message}`;
};
