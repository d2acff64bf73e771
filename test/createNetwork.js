import { createErrorResponse } from './server/responses.mjs';

const ERROR_CODES_BY_STATUS = {
  400: 'invalid_request',
  401: 'unauthorized',
  408: 'request_timeout',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'database_unavailable',
};

const throwNetworkError = () => {
  throw new TypeError('Network request failed');
};

const rejectOnAbort = (signal) =>
  new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));

/**
 * A controllable connection to `handleRequest`. A `route` selects the requests whose method and
 * path start with it, such as "PUT /likes"; '' selects all. A fault applies to the next `count`
 * such requests, one by default, and returns a function that ends it.
 */
export const createNetwork = (handleRequest) => {
  const connectivityListeners = new Set();
  const interceptors = new Set();
  const requestLog = [];
  let isConnected = true;

  const routeRequest = async (request, signal) => {
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    requestLog.push(requestLine);
    if (!isConnected) {
      throwNetworkError();
    }
    const interceptor = [...interceptors].find(
      ({ route, count }) => count > 0 && requestLine.startsWith(route),
    );
    if (!interceptor) {
      return handleRequest(request);
    }
    interceptor.count -= 1;
    return interceptor.createResponse(() => handleRequest(request), signal);
  };

  /** `createResponse(forwardRequest, signal)` replaces the server's response. */
  const interceptRequest = (route, createResponse, { count = 1 } = {}) => {
    const interceptor = { route, createResponse, count };
    interceptors.add(interceptor);
    return () => interceptors.delete(interceptor);
  };

  /** The connection drops before the request reaches the server. */
  const loseRequest = (route, options) => interceptRequest(route, throwNetworkError, options);

  /** The server handles the request, and the connection drops before its response. */
  const loseResponse = (route, options) =>
    interceptRequest(route, (forwardRequest) => forwardRequest().then(throwNetworkError), options);

  /** The server handles the request at once, and the response arrives when the fault ends. */
  const holdResponse = (route, options) => {
    let releaseResponses;
    const release = new Promise((resolve) => {
      releaseResponses = resolve;
    });
    const removeInterceptor = interceptRequest(
      route,
      (forwardRequest) => forwardRequest().finally(() => release),
      options,
    );
    return () => {
      removeInterceptor();
      releaseResponses();
    };
  };

  /** The headers of one response arrive at once, and its body ends when the fault ends. */
  const holdBody = (route) => {
    let releaseBody;
    const release = new Promise((resolve) => {
      releaseBody = resolve;
    });
    interceptRequest(route, async (forwardRequest, signal) => {
      const response = await forwardRequest();
      const flush = () => Promise.race([release, rejectOnAbort(signal)]);
      return new Response(response.body.pipeThrough(new TransformStream({ flush })), response);
    });
    return releaseBody;
  };

  const injectStatus = (route, status, options) => {
    const createResponse = () => createErrorResponse(status, ERROR_CODES_BY_STATUS[status]);
    return interceptRequest(route, createResponse, options);
  };

  const injectHtmlPage = (route, status, options) => {
    const headers = { 'Content-Type': 'text/html' };
    const createResponse = () => new Response('<h1>Wi-Fi login</h1>', { status, headers });
    return interceptRequest(route, createResponse, options);
  };

  /** With `isReported: false`, the operating system misses the change. */
  const setConnected = (value, { isReported = true } = {}) => {
    isConnected = value;
    if (isReported) {
      connectivityListeners.forEach((listener) => listener(value));
    }
  };

  return {
    fetchResponse: (request, { signal }) =>
      Promise.race([routeRequest(request, signal), rejectOnAbort(signal)]),
    connectivity: {
      subscribe: (listener) => {
        connectivityListeners.add(listener);
        listener(isConnected);
        return () => connectivityListeners.delete(listener);
      },
    },

    requestLog,
    clearRequestLog: () => requestLog.splice(0),
    countRequests: (route) => requestLog.filter((line) => line.startsWith(route)).length,
    setConnected,
    interceptRequest,
    clearFaults: () => interceptors.clear(),
    loseRequest,
    loseResponse,
    holdResponse,
    holdBody,
    injectStatus,
    injectHtmlPage,
  };
};
