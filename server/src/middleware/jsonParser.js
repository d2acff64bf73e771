import express, { Router } from 'express';
import { isStorableText } from '../utils/text.js';

const IMPORT_PATHS = ['/import-previews', '/read-entries'];

// Strings are trimmed before validation, so every length limit applies to the trimmed text.
const reviveString = (key, value) => {
  if (typeof value !== 'string') {
    return value;
  }
  if (!isStorableText(value)) {
    throw new Error(`"${key}" must not contain NUL or a lone surrogate`);
  }
  return value.trim();
};

export const createJsonParser = () => {
  const router = Router();
  router.post(IMPORT_PATHS, express.json({ limit: '1mb', reviver: reviveString }));
  router.use(express.json({ limit: '100kb', reviver: reviveString }));
  return router;
};
