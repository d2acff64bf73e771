import express, { Router } from 'express';
import { RequestError } from '../errors.js';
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

// The validator takes an untyped body for an absent one, which would turn a review into "Read it".
const rejectUntypedBody = (request, response, next) => {
  const hasUntypedBody = request.is('*/*') === false && request.get('Content-Length') !== '0';
  if (hasUntypedBody) {
    throw new RequestError(415, 'invalid_request', 'A request body requires a valid Content-Type');
  }
  next();
};

export const createJsonParser = () => {
  const router = Router();
  router.use(rejectUntypedBody);
  router.post(IMPORT_PATHS, express.json({ limit: '1mb', reviver: reviveString }));
  router.use(express.json({ limit: '100kb', reviver: reviveString }));
  return router;
};
