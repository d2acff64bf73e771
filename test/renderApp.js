import { render } from '@testing-library/react-native';
import App from '../App';
import { flushAppUpdates } from './gestures';

/** Starts or restarts the whole app on `phone`, and waits for the responses that are not held. */
export const renderApp = async (phone) => {
  const killSignal = phone.startProcess();
  const { unmount } = render(<App services={phone.services} />);
  killSignal.addEventListener('abort', () => unmount());
  await flushAppUpdates();
};
