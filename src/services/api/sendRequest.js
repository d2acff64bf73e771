/* global Response */
import { attempt, isJSON } from 'es-toolkit';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

const createTransportError = (code, request) =>
  new ApiError({ code, message: `${request.method} ${request.url} failed: ${code}` });

/** Resolves to `{ response, bodyText }`. The timeout covers the body too. */
const fetchWithTimeout = async (fetchResponse, request) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, request.timeoutMs ?? REQUEST_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  try {
    const response = await fetchResponse(request, { signal: controller.signal });
    return { response, bodyText: await response.text() };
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

const isApiBody = (headers, bodyText) => {
  const contentType = headers.get('Content-Type') ?? '';
  if (contentType.startsWith('application/json')) {
    return isJSON(bodyText);
  }
  return contentType.startsWith('text/csv');
};

/**
 * Returns a successful response from the API, or throws an ApiError. A response from anything
 * else, such as a captive portal or a proxy's error page, counts as "no_connection".
 */
export const sendRequest = async (fetchResponse, request) => {
  const { response, bodyText } = await fetchWithTimeout(fetchResponse, request);
  const { status, headers } = response;

  if (status === 204) {
    return response;
  }
  if (response.ok && isApiBody(headers, bodyText)) {
    // A body can be read only once.
    return new Response(bodyText, { status, headers });
  }
  const [, errorBody] = attempt(() => JSON.parse(bodyText));
  if (response.ok || typeof errorBody?.code !== 'string') {
    throw createTransportError('no_connection', request);
  }
  const retryAfterMs = Number(headers.get('Retry-After')) * 1000;
  throw new ApiError({ code: errorBody.code, message: errorBody.message, status, retryAfterMs });
};
