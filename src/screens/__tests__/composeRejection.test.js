import { screen } from '@testing-library/react-native';
import { createPhone } from '../../../test/createPhone';
import {
  fillField,
  openCompose,
  selectTab,
  pressButton,
  sendReview,
  setConnected,
  flushAppUpdates,
} from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

let server, user, phone;

beforeEach(async () => {
  server = createMemoryServer();
  user = server.createUser({ banned: true });
  server.createManga({ title: 'Pluto' });
  phone = createPhone(server, user);
  await renderApp(phone);
  await openCompose('Pluto');
});

it('keeps the text in an open editor when its queued write is refused', async () => {
  await setConnected(phone, false);
  await sendReview('Gesicht remembers.');
  await pressButton('Edit');

  await setConnected(phone, true);

  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Gesicht remembers.');
});

it('says why a Send failed after the user left Compose', async () => {
  const releaseResponse = phone.network.holdResponse('PUT /read-entries');
  await sendReview('Gesicht remembers.');
  await pressButton('Back');

  await flushAppUpdates(releaseResponse);

  expect(screen.getByText("Your account can't post right now.")).toBeOnTheScreen();
});

it('keeps a rejected draft reachable from Mine after it is edited', async () => {
  await sendReview('Gesicht remembers.');
  await fillField('Review', 'Gesicht remembers everything.');
  await pressButton('Back');
  await pressButton('Close');

  await selectTab('Mine');

  expect(screen.getByText("Your review of Pluto wasn't sent.")).toBeOnTheScreen();
});
