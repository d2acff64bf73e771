import { noop } from 'es-toolkit';
import { createFakePushGateway } from '../dev/standIns/createFakePushGateway';
import { createAppServices } from '../src/services/createAppServices';
import { createNetwork } from './createNetwork';
import { MEMORY_API_URL } from './server/createMemoryServer.mjs';
import { createMemoryAppState, createMemoryStorage } from './standIns';

const createAccountItems = ({ id, token }) => {
  const state = { credentials: { id, token }, hasAcceptedRules: true };
  return { account: JSON.stringify({ version: 1, state }) };
};

/** A phone connected to `server`: signed in as `user`, or a new install without one. */
export const createPhone = (server, user, { pushGateway = createFakePushGateway() } = {}) => {
  let processController = new AbortController();

  const phone = {
    network: createNetwork(server.handleRequest),
    storage: createMemoryStorage(user && createAccountItems(user)),
    appState: createMemoryAppState(),
    pushGateway,
    clipboard: { copyText: jest.fn() },
    linking: { openURL: jest.fn(), openSettings: jest.fn() },
    /** The services of the running process. */
    services: null,
    getPendingWrites: () => phone.services.pendingWritesStore.getState().writes,
    getCache: () => phone.services.cacheStore.getState(),
  };

  /** Kills the running process and replaces `services`. The returned signal aborts at the next kill. */
  phone.startProcess = () => {
    // The killed process keeps the old storage object, so its later writes have no effect.
    phone.storage = createMemoryStorage(phone.storage.getAllItems());
    processController.abort();
    processController = new AbortController();
    const { signal } = processController;

    phone.services = createAppServices({
      apiUrl: MEMORY_API_URL,
      supportEmail: 'support@atogaki.test',
      fetchResponse: (request, options) =>
        signal.aborted ? new Promise(noop) : phone.network.fetchResponse(request, options),
      storage: phone.storage,
      connectivity: phone.network.connectivity,
      appState: phone.appState,
      createPushGateway: () => pushGateway,
      haptics: { playSuccess: noop, playLightImpact: noop },
      clipboard: phone.clipboard,
      linking: phone.linking,
      files: { pickFile: async () => null, shareFile: async () => {} },
      hideSplashScreen: noop,
    });
    return signal;
  };

  return phone;
};
