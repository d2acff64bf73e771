import { screen } from '@testing-library/react-native';
import { createPhone } from '../test/createPhone';
import { pressButton, removeFromList, selectTab, sendReview, setConnected } from '../test/gestures';
import { launchServices } from '../test/launchServices';
import { getCard, getCardElements } from '../test/queries';
import { renderApp } from '../test/renderApp';
import { createMemoryServer } from '../test/server/createMemoryServer.mjs';

const SPOILER = 'Gesicht remembers.';

let server, user, manga, review, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  review = server.createReview({ manga, text: SPOILER });
  phone = createPhone(server, user);
});

/** Fills the cache in one launch, then launches again with no connection. */
const launchOffline = async () => {
  await launchServices(phone);
  phone.network.setConnected(false);
  await renderApp(phone);
};

describe('with an unread title in the cached feed', () => {
  beforeEach(launchOffline);

  it('shows the feed under the Offline banner', () => {
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(getCard('Pluto').getByText('Hidden to avoid spoilers')).toBeOnTheScreen();
  });

  it('marks the card as read at once', async () => {
    await pressButton('Read it');

    expect(screen.getByText(/Marked as read/)).toBeOnTheScreen();
  });

  it('adds the title to Mine at once after Read it', async () => {
    await pressButton('Read it');

    await selectTab('Mine');

    expect(screen.getByRole('button', { name: 'Pluto' })).toBeOnTheScreen();
  });

  it('shows the text on reconnect after Read it', async () => {
    await pressButton('Read it');

    await setConnected(phone, true);

    expect(screen.getByText(SPOILER)).toBeOnTheScreen();
    expect(manga.readerIds).toContain(user.id);
  });

  it('still shows a like after a restart', async () => {
    await pressButton('Like, 0 likes');

    await renderApp(phone);

    expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
  });

  describe('when a queued like reaches a deleted review', () => {
    beforeEach(async () => {
      await pressButton('Like, 0 likes');
      await pressButton('Read it');
      server.database.reviews.delete(review.id);
      await setConnected(phone, true);
    });

    it('removes the card', () => {
      expect(getCardElements()).toHaveLength(0);
    });

    it('sends the next write', () => {
      expect(manga.readerIds).toContain(user.id);
    });
  });
});

describe('with a reviewed title in the cache', () => {
  const editReview = async (text) => {
    await pressButton('Edit');
    await sendReview(text);
  };

  beforeEach(async () => {
    server.createReview({ user, manga, text: 'Original.' });
    await launchOffline();
    await selectTab('Mine');
    await pressButton('Pluto, reviewed');
  });

  it('opens Manga Detail with the cached reviews', () => {
    expect(screen.getByText('Original.')).toBeOnTheScreen();
    expect(screen.getByText(SPOILER)).toBeOnTheScreen();
  });

  it('shows an edit as Waiting to send', async () => {
    await editReview('Version 1.');

    expect(screen.getByText('Version 1.')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  });

  it('does not replay a sent edit over a later one', async () => {
    await editReview('Version 1.');
    await setConnected(phone, true);
    await editReview('Version 2.');

    await setConnected(phone, false);
    await setConnected(phone, true);

    expect(screen.getByText('Version 2.')).toBeOnTheScreen();
    expect(server.findReviews(user)).toMatchObject([{ text: 'Version 2.' }]);
    expect(phone.getPendingWrites()).toEqual([]);
  });

  it("keeps a removed title's texts off the phone after a restart", async () => {
    expect(phone.storage.getAllText()).toContain(SPOILER);

    await removeFromList();
    await renderApp(phone);

    expect(screen.getByText('Hidden to avoid spoilers')).toBeOnTheScreen();
    expect(screen.queryByText(SPOILER, { includeHiddenElements: true })).toBeNull();
    expect(phone.storage.getAllText()).not.toContain(SPOILER);
  });

  describe('when a queued edit is refused', () => {
    beforeEach(async () => {
      await editReview('Version 1.');
      user.banned = true;
      await setConnected(phone, true);
    });

    it('rolls back and says why', () => {
      expect(screen.getByText('Original.')).toBeOnTheScreen();
      expect(screen.getByText("Your account can't post right now.")).toBeOnTheScreen();
    });

    it('offers the text as a draft in Mine', async () => {
      await pressButton('Back');

      await pressButton(/Open draft/);

      expect(screen.getByLabelText('Review')).toHaveDisplayValue('Version 1.');
    });
  });
});

it('shows the Offline banner behind a Wi-Fi login page', async () => {
  await launchServices(phone);
  phone.network.injectHtmlPage('', 200, { count: Infinity });

  await renderApp(phone);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(getCardElements()).toHaveLength(1);
});
