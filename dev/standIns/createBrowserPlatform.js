import { noop } from 'es-toolkit';
import { AppState, Linking } from 'react-native';
import { createPollingPushGateway } from '../../src/services/push/createPollingPushGateway';
import { browserFiles } from './browserFiles';
import { createBrowserNotifier } from './createBrowserNotifier';

const createBrowserStorage = (prefix) => ({
  getItem: (key) => localStorage.getItem(prefix + key),
  setItem: (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: (key) => localStorage.removeItem(prefix + key),
});

const browserConnectivity = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** @returns {import('../../src/services/createAppServices').Platform} */
export const createBrowserPlatform = ({ storagePrefix }) => {
  const storage = createBrowserStorage(storagePrefix);
  const { notifier, backgroundTask, controls } = createBrowserNotifier(storage);
  // Lets a developer's console or an end-to-end test act as the operating system.
  window.operatingSystem = controls;

  return {
    apiUrl: `${location.origin}/api`,
    supportEmail: 'support@atogaki.example',
    fetchResponse: fetch,
    storage,
    connectivity: browserConnectivity,
    appState: AppState,
    createPushGateway: (api) =>
      createPollingPushGateway({ api, storage, appState: AppState, notifier, backgroundTask }),
    haptics: { playSuccess: noop, playLightImpact: noop },
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    linking: {
      openURL: (url) => Linking.openURL(url),
      openSettings: () => controls.setNotificationPermission(true),
    },
    files: browserFiles,
    hideSplashScreen: noop,
  };
};
