const PERMISSION_DENIED_KEY = 'system.isNotificationPermissionDenied';

/** Stands in for the OS's notification and background task APIs. Permission starts as granted. */
export const createBrowserNotifier = (storage) => {
  const pressListeners = new Set();
  const notifications = [];
  let registeredTask;

  const hasPermission = async () => storage.getItem(PERMISSION_DENIED_KEY) !== 'true';

  const notifier = {
    hasPermission,
    requestPermission: hasPermission,
    showNotification: async (message) => {
      notifications.push(message);
    },
    onPress: (listener) => {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };

  const backgroundTask = {
    register: (task) => {
      registeredTask = task;
    },
  };

  const controls = {
    notifications,
    runBackgroundTask: () => registeredTask(),
    pressNotification: (index) =>
      pressListeners.forEach((listener) => listener(notifications[index].mangaId)),
    setNotificationPermission: (isGranted) => {
      storage.setItem(PERMISSION_DENIED_KEY, String(!isGranted));
      // Returning from the system settings brings the app to the foreground.
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };

  return { notifier, backgroundTask, controls };
};
