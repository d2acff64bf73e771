export const FAKE_PUSH_TOKEN = 'fake-push-token';

/**
 * A PushGateway with a fixed token, for tests. `sendPush` records an event and delivers it.
 * `grantsPermission` is the user's answer to the permission request.
 */
export const createFakePushGateway = ({ grantsPermission = true } = {}) => {
  const listeners = new Set();
  const sentPushes = [];
  let hasPermission = false;

  return {
    requestPermission: async () => {
      hasPermission = grantsPermission;
      return hasPermission;
    },
    getToken: async () => (hasPermission ? FAKE_PUSH_TOKEN : null),
    onNotification: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    sentPushes,
    sendPush: (event) => {
      sentPushes.push(event);
      listeners.forEach((listener) => listener(event));
    },
    setPermission: (isGranted) => {
      hasPermission = isGranted;
    },
  };
};
