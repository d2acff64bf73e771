import { attemptAsync } from 'es-toolkit';
import createClient from 'openapi-fetch';
import { ApiError } from './ApiError';
import { sendRequest } from './sendRequest';

/**
 * Returns a client whose calls resolve to `{ data }` or reject with an ApiError. A call may pass
 * `timeoutMs`. `onSettled` receives each call's error, or null on success.
 * @returns {import('openapi-fetch').Client<import('./generated/types').paths>}
 */
export const createApiClient = ({ apiUrl, fetchResponse, getToken, onSettled }) => {
  const sendAuthenticatedRequest = async (request) => {
    const token = getToken();
    if (token) {
      request.headers.set('Authorization', `Bearer ${token}`);
    }

    const [error, response] = await attemptAsync(() => sendRequest(fetchResponse, request));
    // A result for a replaced token must not reach the current account's data.
    if (token !== getToken()) {
      throw new ApiError({ code: 'cancelled', message: `The token changed during ${request.url}` });
    }

    onSettled(error);
    if (error) {
      throw error;
    }
    return response;
  };

  return createClient({ baseUrl: apiUrl, fetch: sendAuthenticatedRequest });
};
