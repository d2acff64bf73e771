import { API_URL, SUPPORT_EMAIL } from '@env';
import { useEffect } from 'react';
import { AppRegistry, AppState, Linking } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createAppServices } from './src/services/createAppServices';
import { clipboard } from './src/services/native/clipboard';
import { createBackgroundTask } from './src/services/native/createBackgroundTask';
import { createConnectivity } from './src/services/native/createConnectivity';
import { createNotifier } from './src/services/native/createNotifier';
import { createStorage } from './src/services/native/createStorage';
import { getDevelopmentApiUrl } from './src/services/native/getDevelopmentApiUrl';
import { haptics } from './src/services/native/haptics';
import { hideSplashScreen } from './src/services/native/hideSplashScreen';
import { pickFile } from './src/services/native/pickFile';
import { shareFile } from './src/services/native/shareFile';
import { createPollingPushGateway } from './src/services/push/createPollingPushGateway';

const storage = createStorage();
const notifier = createNotifier();
const backgroundTask = createBackgroundTask();

// Created at module level, because Android's headless task runs this file and renders nothing.
const services = createAppServices({
  // The defaults apply to debug builds only: metro.config.js requires both values for a release.
  apiUrl: API_URL || getDevelopmentApiUrl(),
  supportEmail: SUPPORT_EMAIL || 'support@atogaki.example',
  fetchResponse: fetch,
  storage,
  connectivity: createConnectivity(),
  appState: AppState,
  createPushGateway: (api) =>
    createPollingPushGateway({ api, storage, appState: AppState, notifier, backgroundTask }),
  haptics,
  clipboard,
  linking: Linking,
  files: { pickFile, shareFile },
  hideSplashScreen,
});

const PhoneApp = () => {
  useEffect(() => {
    backgroundTask.scheduleTask();
  }, []);

  return <App services={services} />;
};

AppRegistry.registerComponent(appName, () => PhoneApp);
