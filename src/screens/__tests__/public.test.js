import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createPhone } from '../../../test/createPhone';
import {
  advanceAppTime,
  pressButton,
  pressElement,
  pullToRefresh,
  scrollToRow,
  selectTab,
  flushAppUpdates,
} from '../../../test/gestures';
import { getCard, getCardElements } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

const SPOILER = 'Gesicht remembers.';
const MASK = 'Hidden to avoid spoilers';

let server, user, manga, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  phone = createPhone(server, user);
});

describe('a review of an unread manga', () => {
  let review;

  beforeEach(() => {
    review = server.createReview({ manga, text: SPOILER });
  });

  it('shows the mask instead of its text', async () => {
    await renderApp(phone);

    expect(getCard('Pluto').getByText(MASK)).toBeOnTheScreen();
    expect(screen.queryByText(SPOILER, { includeHiddenElements: true })).toBeNull();
  });

  it('opens with every other card of its title in one request after Read it', async () => {
    server.createReview({ manga, text: 'Atom wakes up.' });
    await renderApp(phone);
    phone.network.clearRequestLog();

    await pressElement(screen.getAllByRole('button', { name: 'Read it' })[0]);

    expect(screen.getByText(SPOILER)).toBeOnTheScreen();
    expect(screen.getByText('Atom wakes up.')).toBeOnTheScreen();
    expect(phone.network.requestLog).toEqual([`PUT /read-entries/${manga.id}`]);
  });

  it('is masked again after Undo', async () => {
    await renderApp(phone);
    await pressButton('Read it');

    await pressButton('Undo');

    expect(screen.getByText(MASK)).toBeOnTheScreen();
    expect(manga.readerIds).not.toContain(user.id);
  });

  it('can be liked', async () => {
    await renderApp(phone);

    await pressButton('Like, 0 likes');

    expect(screen.getByRole('button', { name: 'Unlike, 1 like' })).toBeOnTheScreen();
    expect(review.likerIds).toContain(user.id);
  });

  it('ends unliked after two quick presses of Like', async () => {
    await renderApp(phone);
    const likeButton = screen.getByRole('button', { name: 'Like, 0 likes' });

    await flushAppUpdates(() => {
      fireEvent.press(likeButton);
      fireEvent.press(likeButton);
    });

    expect(likeButton).toHaveAccessibleName('Like, 0 likes');
    expect(review.likerIds.size).toBe(0);
  });

  it("is left out of Titles I've read", async () => {
    server.createReview({ user, text: 'My own review.' });
    await renderApp(phone);

    await selectTab("Titles I've read");

    expect(getCardElements()).toHaveLength(1);
    expect(screen.getByText('My own review.')).toBeOnTheScreen();
  });
});

it("shows no Like button on the user's own review", async () => {
  server.createReview({ user, manga });

  await renderApp(phone);

  expect(getCard('Nameless').queryByRole('button', { name: /Like/ })).toBeNull();
});

describe('refreshing', () => {
  beforeEach(async () => {
    server.createReview({ manga });
    await renderApp(phone);
    server.createReview({ user, text: 'A newer review.' });
  });

  it('puts new reviews first on a pull', async () => {
    await pullToRefresh();

    expect(getCardElements()[0]).toHaveTextContent(/A newer review/);
  });

  it('runs when the active tab is pressed', async () => {
    await selectTab('Public');

    expect(screen.getByText('A newer review.')).toBeOnTheScreen();
  });

  it('keeps the cards and offers a retry after a failure', async () => {
    phone.network.injectStatus('GET /reviews', 500);

    await pullToRefresh();

    expect(screen.getByText(MASK)).toBeOnTheScreen();
    expect(screen.getByText("Couldn't load. Pull to retry.")).toBeOnTheScreen();
  });
});

it('loads further pages as the user scrolls', async () => {
  server.createReview({ user, text: 'The oldest review.' });
  range(40).forEach(() => server.createReview());
  await renderApp(phone);
  phone.network.clearRequestLog();

  await scrollToRow(32);

  expect(phone.network.requestLog).toEqual(['GET /reviews']);
  expect(screen.getByText('The oldest review.')).toBeOnTheScreen();
});

describe('a failed second page', () => {
  beforeEach(async () => {
    server.createReview({ user, text: 'The oldest review.' });
    range(20).forEach(() => server.createReview());
    phone.network.interceptRequest('GET /reviews', (forwardRequest) => forwardRequest());
    phone.network.injectStatus('GET /reviews', 500);
    await renderApp(phone);
    await scrollToRow(12);
  });

  it('keeps the cards and is not requested again by itself', async () => {
    await advanceAppTime(2000);

    expect(screen.getByText("Couldn't load more.")).toBeOnTheScreen();
    expect(getCardElements()).not.toHaveLength(0);
    expect(phone.network.countRequests('GET /reviews')).toBe(2);
  });

  it('loads on Try again', async () => {
    await pressButton(/Try again/);

    expect(screen.getByText('The oldest review.')).toBeOnTheScreen();
  });
});

describe('with no cards', () => {
  it('shows the loading state', async () => {
    phone.network.holdResponse('GET /reviews');

    await renderApp(phone);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderApp(phone);

    expect(screen.getByLabelText('No reviews yet. Tap Add to post the first.')).toBeOnTheScreen();
  });

  it('shows the error state', async () => {
    phone.network.injectStatus('GET /reviews', 500);

    await renderApp(phone);

    expect(screen.getByLabelText("Couldn't load. Pull to retry.")).toBeOnTheScreen();
  });
});
