import BackgroundFetch from 'react-native-background-fetch';
import logger from '../../utils/logger';

const SCHEDULE_OPTIONS = {
  minimumFetchInterval: 15, // Minutes; the shortest that either OS allows.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

export const createBackgroundTask = () => {
  let registeredTask;

  const runTask = async (taskId) => {
    try {
      await registeredTask();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  };

  const register = (task) => {
    registeredTask = task;
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
    );
  };

  /** Call when the app mounts. In a headless launch, scheduling would cancel the running job. */
  const scheduleTask = () =>
    BackgroundFetch.configure(SCHEDULE_OPTIONS, runTask, BackgroundFetch.finish).catch((error) =>
      // iOS rejects while Background App Refresh is off.
      logger.info(`Background fetch is unavailable, status ${error.message}`),
    );

  return { register, scheduleTask };
};
