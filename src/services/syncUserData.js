import { logUnexpectedError } from './api/ApiError';

/** Creates the account if there is none. Otherwise sends the queue and reloads the user's data. */
export const syncUserData = ({
  account,
  accountStore,
  pushRegistration,
  readListLoader,
  writeQueue,
}) => {
  if (!accountStore.getState().credentials) {
    account.signUp();
    return;
  }
  writeQueue.flushWrites();
  readListLoader.revalidateReadList();
  pushRegistration.checkPushPermission().catch(logUnexpectedError);
  account.loadMe().then(pushRegistration.syncPushToken).catch(logUnexpectedError);
};
