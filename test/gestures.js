// Each gesture resolves once the app has rendered every response that is not held.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '../src/constants/accessibility';
import { PRESS_BLOCK_MS } from '../src/hooks/useIsPressBlocked';
import { getScrollView } from './queries';
import { advanceTime, flushPromises } from './timers';

// Covers FlashList's layout frames and the delay before a toast.
const RENDER_DELAY_MS = 100;
const SEARCH_DEBOUNCE_MS = 300;

export const advanceAppTime = async (durationMs) => {
  await act(() => advanceTime(durationMs));
  // act renders when it exits, and that render's effects can start requests.
  await act(flushPromises);
};

/** Runs `action`, an event from outside the app such as a reconnect, and renders the result. */
export const flushAppUpdates = async (action) => {
  await act(async () => {
    action?.();
    await flushPromises();
  });
  await advanceAppTime(RENDER_DELAY_MS);
};

export const pressElement = (element) => flushAppUpdates(() => fireEvent.press(element));

export const pressButton = (name, scope = screen) =>
  pressElement(scope.getByRole('button', { name }));

/** Waits until a confirmation accepts presses, and presses its button. */
export const confirmAction = async (name) => {
  await advanceAppTime(PRESS_BLOCK_MS);
  await pressButton(name);
};

export const pressLink = (name) => pressElement(screen.getAllByRole('link', { name })[0]);

export const selectTab = (name) => pressElement(screen.getByRole(TAB_ROLE, { name }));

export const fillField = (label, text) => {
  const field = screen.getByLabelText(label);
  return flushAppUpdates(() => fireEvent.changeText(field, text));
};

export const pullToRefresh = () =>
  flushAppUpdates(getScrollView().props.refreshControl.props.onRefresh);

/** FlashList's Jest set-up measures a 400 by 900 viewport and rows of height 100. */
export const scrollToRow = (rowIndex) => {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * 100 },
    contentSize: { width: 400, height: rowIndex * 100 + 900 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  return flushAppUpdates(() => fireEvent.scroll(getScrollView(), { nativeEvent }));
};

export const setConnected = (phone, isConnected) =>
  flushAppUpdates(() => phone.network.setConnected(isConnected));

export const returnToForeground = (phone) =>
  flushAppUpdates(() => {
    phone.appState.setState('background');
    phone.appState.setState('active');
  });

export const searchCatalog = async (text) => {
  await pressButton('Add');
  await fillField('Title or author', text);
  await advanceAppTime(SEARCH_DEBOUNCE_MS);
};

export const openCompose = async (title) => {
  await searchCatalog(title);
  await pressButton(title);
};

export const sendReview = async (text) => {
  await fillField('Review', text);
  await pressButton('Send');
};

/** Starts on Manga Detail. The menu item and its confirmation have the same label. */
export const removeFromList = async () => {
  await pressButton('Manga options');
  await pressButton('Remove from my list');
  await confirmAction('Remove from my list');
};
