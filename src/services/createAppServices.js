import { createStores } from '../stores/createStores';
import { createApiClient } from './api/createApiClient';
import { createCacheWriter } from './cache/createCacheWriter';
import { createListLoader } from './cache/createListLoader';
import { createReadListLoader } from './cache/createReadListLoader';
import { createReviewLoader } from './cache/createReviewLoader';
import { createAccountService } from './createAccountService';
import { createCatalogService } from './createCatalogService';
import { createListTransferService } from './createListTransferService';
import { createModerationService } from './createModerationService';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createNotificationService } from './createNotificationService';
import { createSafetyService } from './createSafetyService';
import { createPushRegistration } from './push/createPushRegistration';
import { createDraftService } from './writes/createDraftService';
import { createReadingService } from './writes/createReadingService';
import { createRejectionHandler } from './writes/createRejectionHandler';
import { createWriteQueue } from './writes/createWriteQueue';

/**
 * What an entry point hands in.
 * @typedef {object} Platform
 * @property {string} apiUrl
 * @property {string} supportEmail
 * @property {typeof fetch} fetchResponse
 * @property {{ getItem, setItem, removeItem }} storage Synchronous; `getItem` gives a string or null.
 * @property {{ subscribe(listener: (isConnected: boolean) => void): () => void }} connectivity
 * @property {{ currentState, addEventListener }} appState As React Native's AppState.
 * @property {(api) => import('./push/createPollingPushGateway').PushGateway} createPushGateway
 * @property {{ playSuccess(): void, playLightImpact(): void }} haptics
 * @property {{ copyText(text: string): void }} clipboard
 * @property {{ openURL, openSettings }} linking As React Native's Linking.
 * @property {object} files
 * @property {() => Promise<object | null>} files.pickFile A FormData value, or null if cancelled.
 * @property {(file: { name, mimeType, text }) => Promise<void>} files.shareFile
 * @property {() => void} hideSplashScreen
 */

/**
 * Builds the stores and services of one app instance. Each factory takes what it needs from those
 * created before it. Nothing is requested until `startSync(services)`.
 * @param {Platform} platform
 */
export const createAppServices = (platform) => {
  const services = { ...platform, ...createStores(platform.storage) };

  services.showToast = (toast) => services.toastStore.setState({ toast });
  services.api = createApiClient({
    ...platform,
    getToken: () => services.accountStore.getState().credentials?.token,
    onSettled: (error) => {
      services.networkMonitor.recordRequestResult(error);
      if (error?.status === 401) {
        services.account.verifyToken();
      }
    },
  });
  services.networkMonitor = createNetworkMonitor(services);

  services.cacheWriter = createCacheWriter(services);
  services.reviewLoader = createReviewLoader(services);
  services.listLoader = createListLoader(services);
  services.readListLoader = createReadListLoader(services);

  services.drafts = createDraftService(services);
  services.writeQueue = createWriteQueue({
    ...services,
    onRejected: createRejectionHandler(services),
  });
  services.reading = createReadingService(services);

  services.account = createAccountService(services);
  services.notifications = createNotificationService(services);
  services.safety = createSafetyService(services);
  services.listTransfer = createListTransferService(services);
  services.catalog = createCatalogService(services);
  services.moderation = createModerationService(services);

  services.pushGateway = platform.createPushGateway(services.api);
  services.pushRegistration = createPushRegistration(services);

  return services;
};
