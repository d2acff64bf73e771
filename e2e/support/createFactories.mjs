import { createAccount } from '../../server/src/services/accounts.js';
import * as catalog from '../../server/src/services/catalog.js';

export const createFactories = ({ database, apiUrl }) => {
  /** Calls the API as `user` and returns the response body. Throws unless the status is 2xx. */
  const callApi = async (user, method, path, body) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${user.token}`,
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? null : response.json();
  };

  const createUser = async (overrides = {}) => {
    const credentials = await createAccount(database);
    await database.User.update(overrides, { where: { id: credentials.id } });
    return credentials;
  };

  const createManga = (overrides) =>
    catalog.createManga(database, {
      title: 'Vinland Saga',
      author: 'Makoto Yukimura',
      ...overrides,
    });

  const createReadEntry = async ({ user, manga, text } = {}) => {
    const path = `/read-entries/${(manga ?? (await createManga())).id}`;
    const { readEntry } = await callApi(user ?? (await createUser()), 'PUT', path, { text });
    return readEntry;
  };

  const createReview = async ({ user, manga, text = 'A review.' } = {}) => {
    const { review } = await createReadEntry({ user, manga, text });
    return review;
  };

  return { callApi, createUser, createManga, createReadEntry, createReview };
};
