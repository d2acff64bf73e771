import { screen } from '@testing-library/react-native';
import { createPhone } from '../../../test/createPhone';
import {
  openCompose,
  pressButton,
  returnToForeground,
  scrollToRow,
  selectTab,
} from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

let server, review, phone;

beforeEach(async () => {
  server = createMemoryServer();
  review = server.createReview({
    manga: server.createManga({ title: 'Pluto' }),
    text: 'Gesicht remembers.',
  });
  phone = createPhone(server, server.createUser());
  await renderApp(phone);
});

it('inserts no card into a scrolled feed on foreground', async () => {
  await scrollToRow(0.5);
  server.createReview({ manga: server.createManga({ title: 'Monster' }) });

  await returnToForeground(phone);

  expect(screen.queryByText('Monster')).toBeNull();
});

it('removes a deleted review from a scrolled feed on foreground', async () => {
  await scrollToRow(0.5);
  server.database.reviews.delete(review.id);

  await returnToForeground(phone);

  expect(screen.queryByText('Pluto')).toBeNull();
});

it("shows an added title's reviews under the read filter", async () => {
  await selectTab("Titles I've read");

  await openCompose('Pluto');
  await pressButton('Send');
  await pressButton('Back');

  expect(screen.getByText('Gesicht remembers.')).toBeOnTheScreen();
});
