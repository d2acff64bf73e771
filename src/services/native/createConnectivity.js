import NetInfo from '@react-native-community/netinfo';

export const createConnectivity = () => {
  // The default reachability check sends requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
};
