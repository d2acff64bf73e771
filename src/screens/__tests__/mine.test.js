import { screen, within } from '@testing-library/react-native';
import { createPhone } from '../../../test/createPhone';
import { fillField, openCompose, pressButton, selectTab } from '../../../test/gestures';
import { getScrollView } from '../../../test/queries';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

let server, user, manga, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  phone = createPhone(server, user);
});

const openMine = async () => {
  await renderApp(phone);
  await selectTab('Mine');
};

const getTileLabels = () =>
  within(getScrollView())
    .queryAllByRole('button')
    .map((tile) => tile.props.accessibilityLabel);

describe('with titles', () => {
  beforeEach(async () => {
    server.createReview({ user, manga });
    server.createReadEntry({
      user,
      manga: server.createManga({ title: 'Nausicaä', author: 'Hayao Miyazaki' }),
    });
    await openMine();
  });

  it('lists the most recently updated first, with a badge on the reviewed', () => {
    expect(getTileLabels()).toEqual(['Nausicaä', 'Pluto, reviewed']);
  });

  it.each([
    ['Reviewed 1', 'Pluto, reviewed'],
    ['No review 1', 'Nausicaä'],
  ])('filters by %s', async (filterLabel, expectedLabel) => {
    await selectTab(filterLabel);

    expect(getTileLabels()).toEqual([expectedLabel]);
  });

  it('filters by title and author, ignoring case and accents', async () => {
    await pressButton('Search my list');

    await fillField('Find in my list', 'MIYAZAKI nausicaa');

    expect(getTileLabels()).toEqual(['Nausicaä']);
  });

  it('says when no title matches', async () => {
    await pressButton('Search my list');

    await fillField('Find in my list', 'Monster');

    expect(screen.getByText('No titles match.')).toBeOnTheScreen();
  });

  it('opens Manga Detail from a tile', async () => {
    await pressButton('Nausicaä');

    expect(screen.getByRole('heading', { name: 'Nausicaä' })).toBeOnTheScreen();
  });
});

describe('with no titles', () => {
  it('shows the loading state', async () => {
    phone.network.holdResponse('GET /read-entries');

    await openMine();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await openMine();
    expect(screen.getByText("Add a manga you've read")).toBeOnTheScreen();
  });

  it('opens Search from the empty state', async () => {
    await openMine();

    await pressButton('Add a manga');
    expect(screen.getByLabelText('Title or author')).toBeOnTheScreen();
  });

  it('shows the error state', async () => {
    phone.network.injectStatus('GET /read-entries', 500);

    await openMine();

    expect(screen.getByLabelText("Couldn't load. Pull to retry.")).toBeOnTheScreen();
  });
});

it.each(['journey’s', 'ＥＮＤ'])('finds "Journey\'s End" by "%s"', async (filterText) => {
  server.createReadEntry({ user, manga });
  server.createReadEntry({ user, manga: server.createManga({ title: "Journey's End" }) });
  await openMine();
  await pressButton('Search my list');

  await fillField('Find in my list', filterText);

  expect(getTileLabels()).toEqual(["Journey's End"]);
});

it('links to the draft of a manga that is not in the list', async () => {
  await openMine();
  await openCompose('Pluto');
  await fillField('Review', 'Half a thought');
  await openMine();

  await pressButton(/Open draft/);

  expect(screen.getByLabelText('Review')).toHaveDisplayValue('Half a thought');
});
