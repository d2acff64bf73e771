import { readApiSpec } from '../../src/apiSpec.js';
import { UNKNOWN_ID } from './factories.js';

const HTTP_METHODS = ['get', 'put', 'post', 'patch', 'delete'];
const MANGA_FIELDS = { title: 'Monster', author: '' };

const VALID_BODIES = {
  'POST /account-recoveries': { recoveryCode: 'AAAA' },
  'PUT /me': { notifyLikes: false },
  'POST /read-entries': { mangaIds: [] },
  'PUT /read-entries/{mangaId}': { text: 'A review.' },
  'POST /import-previews': { text: 'Monster' },
  'PUT /notifications/read': { ids: [] },
  'POST /title-requests': { title: 'Monster' },
  'PUT /reports/{reviewId}': { reason: 'spam' },
  'POST /blocks': { reviewId: UNKNOWN_ID },
  'POST /admin/title-requests/{id}/approve': MANGA_FIELDS,
  'POST /admin/manga': MANGA_FIELDS,
  'PUT /admin/manga/{id}': MANGA_FIELDS,
};

const describeOperation = (template, method, definition) => {
  const name = `${method.toUpperCase()} ${template}`;
  const parameters = definition.parameters ?? [];
  return {
    name,
    method,
    path: template.replace(/\{\w+\}/, UNKNOWN_ID),
    body: VALID_BODIES[name],
    idParameter: template.match(/\{(\w+)\}/)?.[1],
    hasBody: definition.requestBody !== undefined,
    isPaged: parameters.some((parameter) => parameter.$ref?.endsWith('/Before')),
    isPublic: definition.security?.length === 0,
    isAdmin: template.startsWith('/admin/'),
  };
};

/** Every operation in openapi.yaml, with a path and a body that pass validation. */
export const OPERATIONS = Object.entries(readApiSpec().paths).flatMap(([template, pathItem]) =>
  HTTP_METHODS.filter((method) => method in pathItem).map((method) =>
    describeOperation(template, method, pathItem[method]),
  ),
);

/** Returns `[name, operation]` rows for `it.each`. */
export const selectOperations = (predicate) =>
  OPERATIONS.filter(predicate).map((operation) => [operation.name, operation]);

export const sendOperation = (client, { method, path, body }) => client[method](path).send(body);
