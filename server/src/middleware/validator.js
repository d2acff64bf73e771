import OpenApiValidator from 'express-openapi-validator';
import { readApiSpec } from '../apiSpec.js';
import { createInvalidRequestError } from '../errors.js';
import { createFileTooLargeError, MAX_FILE_BYTES } from '../parsers/readListLimits.js';

const { BadRequest, InternalServerError, RequestEntityTooLarge } = OpenApiValidator.error;

// Ajv coerces "Infinity" and "1e999" to an integer and then skips its minimum and maximum.
const rejectInfiniteParameters = (request, response, next) => {
  for (const [name, value] of Object.entries(request.query)) {
    if (value === Infinity || value === -Infinity) {
      throw createInvalidRequestError(`/query/${name} must be finite, received ${value}`);
    }
  }
  next();
};

const convertValidatorError = (error, request, response, next) => {
  if (error instanceof RequestEntityTooLarge) {
    throw createFileTooLargeError();
  }
  // The validator reports a malformed multipart body as an InternalServerError.
  if (
    request.is('multipart') &&
    (error instanceof BadRequest || error instanceof InternalServerError)
  ) {
    throw createInvalidRequestError(
      `The multipart body must hold one file in the field "file": ${error.message}`,
    );
  }
  if (error instanceof BadRequest) {
    // Unlike error.message, the path names an unknown property.
    const causes = error.errors.map(({ path, message }) => `${path} ${message}`);
    throw createInvalidRequestError(causes.join(', '));
  }
  next(error);
};

export const createValidator = ({ validateResponses = false }) => [
  OpenApiValidator.middleware({
    apiSpec: readApiSpec(),
    validateResponses,
    // authentication.js checks the token before any body is read.
    validateSecurity: false,
    // The default mode accepts dates such as February 30.
    ajvFormats: { mode: 'full' },
    fileUploader: { limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 } },
  }),
  rejectInfiniteParameters,
  convertValidatorError,
];
