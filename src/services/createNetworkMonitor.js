const PROBE_INTERVAL_MS = 3000;

/** Maintains `isOnline`. NetInfo misses reconnects, so only a response from the API proves one. */
export const createNetworkMonitor = ({ api, connectivity, networkStore }) => {
  let isProbing = false;

  const setIsOnline = (isOnline) => {
    if (isOnline !== networkStore.getState().isOnline) {
      networkStore.setState({ isOnline });
    }
  };

  // The probe's result reaches recordRequestResult, like that of any request.
  const probeServer = async () => {
    if (isProbing) {
      return;
    }
    isProbing = true;
    try {
      await api.GET('/health');
    } catch (error) {
      if (error.code === 'timeout') {
        setIsOnline(false);
      }
    } finally {
      isProbing = false;
    }
  };

  const probeIfOffline = () => {
    if (!networkStore.getState().isOnline) {
      probeServer();
    }
  };

  const recordRequestResult = (error) => {
    if (error?.code === 'timeout') {
      // One slow request does not show that the connection is lost.
      probeServer();
    } else if (error?.code !== 'cancelled') {
      setIsOnline(error?.code !== 'no_connection');
    }
  };

  /** Monitors the connection until the returned function is called. */
  const startMonitoring = () => {
    const probeTimer = setInterval(probeIfOffline, PROBE_INTERVAL_MS);
    const unsubscribe = connectivity.subscribe((isConnected) =>
      isConnected ? probeIfOffline() : setIsOnline(false),
    );
    return () => {
      clearInterval(probeTimer);
      unsubscribe();
    };
  };

  return { recordRequestResult, startMonitoring };
};
