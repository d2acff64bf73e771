import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone } from '../../../test/createPhone';
import {
  fillField,
  openCompose,
  pressButton,
  sendReview,
  flushAppUpdates,
} from '../../../test/gestures';
import { getCard } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

let server, user, manga, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  phone = createPhone(server, user);
});

describe('for a new title', () => {
  beforeEach(async () => {
    await renderApp(phone);
    await openCompose('Pluto');
  });

  it('opens Manga Detail with the review after Send', async () => {
    await sendReview('Gesicht remembers.');

    expect(screen.getByRole('heading', { name: 'Pluto' })).toBeOnTheScreen();
    expect(screen.getByText('Gesicht remembers.')).toBeOnTheScreen();
  });

  it('returns to the tab on Back from Manga Detail', async () => {
    await sendReview('Gesicht remembers.');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Public' })).toBeOnTheScreen();
    expect(getCard('Pluto').getByText('Gesicht remembers.')).toBeOnTheScreen();
  });

  it('adds the title with no review when the text is empty', async () => {
    await pressButton('Send');

    expect(server.database.findReadEntry(user.id, manga.id).source).toBe('added');
    expect(server.findReviews(user)).toEqual([]);
  });

  it('sends once after two quick presses of Send', async () => {
    await fillField('Review', 'Gesicht remembers.');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await flushAppUpdates(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(phone.network.countRequests('PUT /read-entries')).toBe(1);
    expect(server.findReviews(user)).toHaveLength(1);
  });

  it.each([
    { length: 1000, disabled: false },
    { length: 1001, disabled: true },
  ])('sets Send to disabled: $disabled at $length code points', async ({ length, disabled }) => {
    await fillField('Review', '𠮷'.repeat(length));

    expect(screen.getByText(`${length}/1000`)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  it('keeps the draft after leaving', async () => {
    await fillField('Review', 'Half a thought');

    await pressButton('Back');
    await pressButton('Pluto');

    expect(screen.getByLabelText('Review')).toHaveDisplayValue('Half a thought');
  });

  it('keeps the draft after the process is killed', async () => {
    await fillField('Review', 'Half a thought');

    await renderApp(phone);
    await openCompose('Pluto');

    expect(screen.getByLabelText('Review')).toHaveDisplayValue('Half a thought');
  });

  it('stays open with the text and the reason for a banned user', async () => {
    user.banned = true;

    await sendReview('Gesicht remembers.');

    expect(screen.getByText("Your account can't post right now.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Review')).toHaveDisplayValue('Gesicht remembers.');
  });
});

describe('for a reviewed title', () => {
  beforeEach(() => {
    server.createReview({ user, manga, text: 'First.' });
  });

  it('edits the existing review', async () => {
    await renderApp(phone);
    await openCompose('Pluto');

    await sendReview('Second.');

    expect(screen.getByText(/edited/)).toBeOnTheScreen();
    expect(server.findReviews(user)).toMatchObject([{ text: 'Second.' }]);
  });

  it('deletes the review and keeps the title when the text is cleared', async () => {
    await renderApp(phone);
    await openCompose('Pluto');

    await sendReview('');

    expect(screen.getByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
    expect(server.findReviews(user)).toEqual([]);
  });

  it('opens with the review again after its text was cleared and not sent', async () => {
    await renderApp(phone);
    await openCompose('Pluto');
    await fillField('Review', '');

    await pressButton('Back');
    await pressButton('Pluto');

    expect(screen.getByLabelText('Review')).toHaveDisplayValue('First.');
  });

  it('shows no editor until the review has loaded', async () => {
    phone.network.holdResponse('GET /reviews');
    phone.network.holdResponse('GET /read-entries');
    const releaseDetail = phone.network.holdResponse(`GET /manga/${manga.id}`);
    await renderApp(phone);

    await openCompose('Pluto');
    expect(screen.queryByLabelText('Review')).toBeNull();

    await flushAppUpdates(releaseDetail);
    expect(screen.getByLabelText('Review')).toHaveDisplayValue('First.');
  });
});
