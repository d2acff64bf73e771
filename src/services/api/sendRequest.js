import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;
const API_CONTENT_TYPE = /^(application\/json|text\/csv)/;

const createTransportError = (code, request) =>
  new ApiError({ code, message: `${request.method} ${request.url} failed: ${code}` });

const fetchWithTimeout = async (fetchResponse, request) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs ?? REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  try {
    return await fetchResponse(request, { signal: controller.signal });
  } catch {
    if (request.signal.aborted) {
      throw createTransportError('cancelled', request);
    }
    throw createTransportError(controller.signal.aborted ? 'timeout' : 'no_connection', request);
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abort);
  }
};

/**
 * Returns a successful response from the API, or throws an ApiError. A response from anything
 * else, such as a captive portal or a proxy's error page, counts as "no_connection".
 */
export const sendRequest = async (fetchResponse, request) => {
  const response = await fetchWithTimeout(fetchResponse, request);
  const { status, headers } = response;

  if (status === 204 || (response.ok && API_CONTENT_TYPE.test(headers.get('Content-Type')))) {
    return response;
  }
  const errorBody = await response.json().catch(() => null);
  if (response.ok || typeof errorBody?.code !== 'string') {
    throw createTransportError('no_connection', request);
  }
  const retryAfterMs = Number(headers.get('Retry-After')) * 1000;
  throw new ApiError({ code: errorBody.code, message: errorBody.message, status, retryAfterMs });
};
