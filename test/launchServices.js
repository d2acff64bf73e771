import { FEED_LIST } from '../src/constants/lists';
import { startSync } from '../src/services/startSync';
import { flushPromises } from './timers';

/** Starts or restarts the app's data layer on `phone` with no screens, and loads the feed. */
export const launchServices = async (phone) => {
  const killSignal = phone.startProcess();
  killSignal.addEventListener('abort', startSync(phone.services));
  phone.services.listLoader.loadFirstPage(FEED_LIST);
  await flushPromises();
  return phone.services;
};
