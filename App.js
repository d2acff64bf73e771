import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import ToastPresenter from './src/components/overlays/ToastPresenter';
import { ServicesContext } from './src/hooks/useServices';
import AccountSwitch from './src/navigation/AccountSwitch';
import RenderErrorScreen from './src/screens/RenderErrorScreen';
import { startSync } from './src/services/startSync';

const App = ({ services }) => {
  useEffect(() => {
    services.hideSplashScreen();
    return startSync(services);
  }, [services]);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={RenderErrorScreen}>
              <AccountSwitch />
            </ErrorBoundary>
            <ToastPresenter />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
};

export default App;
