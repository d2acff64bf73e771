import { randomUUID } from 'node:crypto';
import { omit, pick } from 'es-toolkit';
import { findRows } from './database.mjs';
import { createFactories } from './factories.mjs';
import { createBannedResponse, createErrorResponse } from './responses.mjs';
import { serializePage } from './serializers.mjs';

const serializeTitleRequest = (titleRequest) => omit(titleRequest, ['userId']);

const getHealth = () => Response.json({ status: 'ok' });

const createAccount = ({ database }) => {
  const user = createFactories(database).createUser();
  return Response.json(pick(user, ['id', 'token']), { status: 201 });
};

const getMe = ({ serializeMe }) => Response.json(serializeMe());

const updateMe = ({ user, body, serializeMe }) => {
  const nickname = body.nickname?.trim() ?? user.nickname;
  if (user.banned && body.nickname !== undefined) {
    return createBannedResponse();
  }
  Object.assign(user, pick(body, ['notifyLikes', 'pushToken']), { nickname });
  return Response.json(serializeMe());
};

const createRecoveryCode = ({ user }) => {
  user.recoveryCode = randomUUID();
  return Response.json({ recoveryCode: user.recoveryCode });
};

const recoverAccount = ({ database, body }) => {
  const [user] = findRows(database.users, ({ recoveryCode }) => recoveryCode === body.recoveryCode);
  if (!user) {
    return createErrorResponse(404, 'recovery_code_not_found');
  }
  Object.assign(user, { token: randomUUID(), pushToken: null });
  return Response.json(pick(user, ['id', 'token']));
};

const listNotifications = ({ database, user, query, serializeNotification }) => {
  const rows = findRows(database.notifications, ({ recipientId }) => recipientId === user.id);
  return Response.json(serializePage(rows, query, serializeNotification));
};

const createTitleRequest = ({ database, user, body }) => {
  const title = body.title.trim();
  const isDuplicate = (row) =>
    row.status === 'pending' && row.title.toLowerCase() === title.toLowerCase();
  if (findRows(database.titleRequests, isDuplicate).length > 0) {
    return createErrorResponse(409, 'already_requested', 'Already requested');
  }
  const titleRequest = database.insertRow(database.titleRequests, {
    userId: user.id,
    title,
    author: body.author || null,
    note: body.note || null,
    status: 'pending',
    mangaId: null,
    decidedAt: null,
  });
  return Response.json(serializeTitleRequest(titleRequest), { status: 201 });
};

const listTitleRequests = ({ database, user, query }) => {
  const rows = findRows(database.titleRequests, ({ userId }) => userId === user.id);
  return Response.json(serializePage(rows, query, serializeTitleRequest));
};

export const ACCOUNT_ROUTES = {
  'GET /health': { handleRequest: getHealth, isPublic: true },
  'POST /users': { handleRequest: createAccount, isPublic: true },
  'POST /account-recoveries': { handleRequest: recoverAccount, isPublic: true },
  'GET /me': { handleRequest: getMe },
  'PUT /me': { handleRequest: updateMe, allowsBannedUsers: true },
  'POST /me/recovery-code': { handleRequest: createRecoveryCode },
  'GET /notifications': { handleRequest: listNotifications },
  'POST /title-requests': { handleRequest: createTitleRequest },
  'GET /title-requests/mine': { handleRequest: listTitleRequests },
};
