import OpenApiValidator from 'express-openapi-validator';
import { readApiSpec } from '../apiSpec.js';
import { MAX_FILE_BYTES } from '../parsers/readListLimits.js';

export const createValidator = ({ validateResponses = false }) =>
  OpenApiValidator.middleware({
    apiSpec: readApiSpec(),
    validateResponses,
    // authentication.js checks the token before any body is read.
    validateSecurity: false,
    fileUploader: { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } },
  });
