import { pick } from 'es-toolkit';
import { mergeMe } from '../stores/cache/recordUpdates';
import { logUnexpectedError } from './api/ApiError';

export const createAccountService = (dependencies) => {
  const { api, accountStore, pendingWritesStore, draftsStore, cacheWriter } = dependencies;
  let isSigningUp = false;
  let isVerifyingToken = false;

  const clearLocalData = () => {
    pendingWritesStore.setState({ writes: [] });
    draftsStore.setState({ draftsByMangaId: {} });
    cacheWriter.clearCache();
  };

  const switchCredentials = (credentials) => {
    if (credentials.id !== accountStore.getState().credentials?.id) {
      clearLocalData();
    }
    accountStore.setState({ credentials, isTokenRejected: false, signupErrorCode: null });
  };

  /** Replaces this phone's account, if it has one, with a new anonymous account. */
  const createAccount = async () => {
    const { data: credentials } = await api.POST('/users');
    switchCredentials(credentials);
  };

  /** Creates the first account. A failure is recorded in `signupErrorCode`. */
  const signUp = async () => {
    if (isSigningUp || accountStore.getState().credentials) {
      return;
    }
    isSigningUp = true;
    accountStore.setState({ signupErrorCode: null });
    try {
      await createAccount();
    } catch (error) {
      logUnexpectedError(error);
      accountStore.setState({ signupErrorCode: error.code ?? 'internal_error' });
    } finally {
      isSigningUp = false;
    }
  };

  const restoreAccount = async (recoveryCode) => {
    const { data: credentials } = await api.POST('/account-recoveries', { body: { recoveryCode } });
    switchCredentials(credentials);
  };

  const deleteAccount = async () => {
    await api.DELETE('/me');
    clearLocalData();
    accountStore.setState({ credentials: null, hasAcceptedRules: false });
  };

  const loadMe = async () => {
    const result = await cacheWriter.fetchAndMerge(
      () => api.GET('/me'),
      (cache, { data }) => mergeMe(cache, data),
    );
    accountStore.setState({ isTokenRejected: false });
    return result;
  };

  const updateMe = async (changes) => {
    const { data: me } = await api.PUT('/me', { body: changes });
    // The response's other fields may predate a concurrent update.
    const savedFields = pick(me, Object.keys(changes));
    cacheWriter.applyConfirmedUpdate((cache) =>
      mergeMe(cache, { ...(cache.me ?? me), ...savedFields }),
    );
  };

  /** Runs after a 401. The token counts as rejected only if a second request agrees. */
  const verifyToken = async () => {
    if (isVerifyingToken || !accountStore.getState().credentials) {
      return;
    }
    isVerifyingToken = true;
    try {
      await loadMe();
    } catch (error) {
      if (error.status === 401) {
        accountStore.setState({ isTokenRejected: true });
      }
    } finally {
      isVerifyingToken = false;
    }
  };

  const acceptRules = () => accountStore.setState({ hasAcceptedRules: true });

  return {
    acceptRules,
    signUp,
    createAccount,
    restoreAccount,
    deleteAccount,
    loadMe,
    updateMe,
    verifyToken,
  };
};
