import { logUnexpectedError } from '../api/ApiError';

/** Keeps the server's pushToken in step with the system's notification permission. */
export const createPushRegistration = ({ pushGateway, account, accountStore, cacheStore }) => {
  /** Records whether notifications are permitted, and returns the push token or null. */
  const checkPushPermission = async () => {
    const pushToken = await pushGateway.getToken();
    accountStore.setState({ hasPushPermission: pushToken !== null });
    return pushToken;
  };

  const syncPushToken = async () => {
    const pushToken = await checkPushPermission();
    const { me } = cacheStore.getState();
    if (me && me.pushToken !== pushToken) {
      // The next sync retries a failure.
      await account.updateMe({ pushToken }).catch(logUnexpectedError);
    }
  };

  const requestPushPermission = async () => {
    await pushGateway.requestPermission();
    await syncPushToken();
  };

  return { checkPushPermission, syncPushToken, requestPushPermission };
};
