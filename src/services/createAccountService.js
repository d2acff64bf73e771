import { pick } from 'es-toolkit';
import { mergeMe } from '../stores/cache/recordUpdates';
import { logUnexpectedError } from './api/ApiError';

export const createAccountService = (dependencies) => {
  const { api, accountStore, pendingWritesStore, draftsStore, cacheStore, cacheWriter } =
    dependencies;
  let isSigningUp = false;
  let isVerifyingToken = false;

  const hasUnsentData = () =>
    pendingWritesStore.getState().writes.length > 0 ||
    Object.keys(draftsStore.getState().draftsByMangaId).length > 0;

  const clearLocalData = () => {
    pendingWritesStore.setState({ writes: [] });
    draftsStore.setState({ draftsByMangaId: {} });
    accountStore.setState({ hasRecoveryCode: false });
    cacheWriter.clearCache();
  };

  const switchCredentials = (credentials) => {
    const previousId = accountStore.getState().credentials?.id ?? cacheStore.getState().me?.id;
    if (credentials.id !== previousId) {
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
    // Unsent data without credentials means that the stored credentials were damaged.
    if (hasUnsentData()) {
      accountStore.setState({ isTokenRejected: true });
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

  const createRecoveryCode = async () => {
    const { data } = await api.POST('/me/recovery-code');
    accountStore.setState({ hasRecoveryCode: true });
    return data.recoveryCode;
  };

  const restoreAccount = async (recoveryCode) => {
    const { data: credentials } = await api.POST('/account-recoveries', { body: { recoveryCode } });
    switchCredentials(credentials);
    accountStore.setState({ hasRecoveryCode: true });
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
    createRecoveryCode,
    restoreAccount,
    deleteAccount,
    loadMe,
    updateMe,
    verifyToken,
  };
};
