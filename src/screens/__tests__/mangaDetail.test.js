import { screen } from '@testing-library/react-native';
import { createPhone } from '../../../test/createPhone';
import { pressButton, pressLink, removeFromList, sendReview } from '../../../test/gestures';
import { getCard, getCardElements } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

const SPOILER = 'Gesicht remembers.';

let server, user, manga, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  server.createReview({ manga, text: SPOILER });
  phone = createPhone(server, user);
});

const openDetail = async () => {
  await renderApp(phone);
  await pressLink('Pluto');
};

describe('an unread manga', () => {
  it('masks its reviews', async () => {
    await openDetail();

    expect(screen.getByText('1 reader')).toBeOnTheScreen();
    expect(screen.getByText('Hidden to avoid spoilers')).toBeOnTheScreen();
  });

  it('shows its reviews and counts the user after Read it', async () => {
    await openDetail();

    await pressButton('Read it');

    expect(screen.getByText('2 readers')).toBeOnTheScreen();
    expect(screen.getByText(SPOILER)).toBeOnTheScreen();
  });

  it('shows the loading state until its read state is known', async () => {
    phone.network.holdResponse('GET /read-entries');
    phone.network.holdResponse('GET /manga');

    await openDetail();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the error state when its read state fails to load', async () => {
    phone.network.injectStatus('GET /read-entries', 500);
    phone.network.injectStatus('GET /manga', 500);

    await openDetail();

    expect(screen.getByLabelText("Couldn't load. Pull to retry.")).toBeOnTheScreen();
  });
});

it('offers to write a review of a read manga that has none', async () => {
  server.createReadEntry({ user, manga });

  await openDetail();

  expect(screen.getByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
});

describe('a reviewed manga', () => {
  beforeEach(async () => {
    server.createReview({ user, manga, text: 'My own review.' });
    await openDetail();
  });

  it("shows the user's review apart from the others", () => {
    expect(screen.getByText('My own review.')).toBeOnTheScreen();
    expect(getCardElements()).toHaveLength(1);
    expect(getCard(SPOILER).getByRole('button', { name: /Like/ })).toBeOnTheScreen();
  });

  it('leaves one Manga Detail on the stack after an edit', async () => {
    await pressButton('Edit');
    await sendReview('Second.');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Public' })).toBeOnTheScreen();
  });

  it('stays in the list when the removal is not confirmed', async () => {
    await pressButton('Manga options');
    await pressButton('Remove from my list');

    await pressButton('Keep it');

    expect(manga.readerIds).toContain(user.id);
  });

  it('loses its entry and review when removed', async () => {
    await removeFromList();

    expect(screen.getByText('1 reader')).toBeOnTheScreen();
    expect(manga.readerIds).not.toContain(user.id);
    expect(server.findReviews(user)).toEqual([]);
  });

  it('leaves none of its texts on any screen or in storage when removed', async () => {
    await removeFromList();

    for (const text of [SPOILER, 'My own review.']) {
      expect(screen.queryAllByText(text, { includeHiddenElements: true })).toHaveLength(0);
      expect(phone.storage.getAllText()).not.toContain(text);
    }
  });
});
