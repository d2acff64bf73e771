import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { createPhone } from '../test/createPhone';
import { fillField, pressButton, scrollToRow, selectTab } from '../test/gestures';
import { getCard, getCardElements, getScrollView } from '../test/queries';
import { renderApp } from '../test/renderApp';
import { createMemoryServer } from '../test/server/createMemoryServer.mjs';

let server, user, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  phone = createPhone(server, user);
});

const createFeed = (reviewCount) =>
  range(reviewCount, 0, -1).forEach((position) => {
    const manga = server.createManga({ title: `Title ${position}` });
    server.createReview({ manga, text: `Text ${position}` });
  });

const getDescendantProps = (element) => element.findAll(() => true).map(({ props }) => props);

/**
 * Returns a function that counts how many of `elements` have rendered since this call. A render
 * gives the component's children new props objects.
 */
const trackRenders = (elements) => {
  const initialProps = new Set(elements.flatMap(getDescendantProps));
  const hasRendered = (element) =>
    getDescendantProps(element).some((props) => !initialProps.has(props));
  return () => elements.filter(hasRendered).length;
};

it('renders one card for a like', async () => {
  createFeed(3);
  server.createReview({ user });
  await renderApp(phone);
  const countRenderedCards = trackRenders(getCardElements());

  await pressButton('Like, 0 likes', getCard('Title 2'));

  expect(countRenderedCards()).toBe(1);
});

it('renders no list for typing in Compose', async () => {
  createFeed(3);
  server.createReview({ user, manga: server.createManga({ title: 'Pluto' }) });
  await renderApp(phone);
  const feedList = getScrollView();
  await selectTab('Mine');
  const readList = getScrollView();
  await pressButton('Pluto, reviewed');
  const detailList = getScrollView();
  await pressButton('Edit');
  // The first keystroke adds the draft notice to Manga Detail.
  await fillField('Review', 'A');
  const countRenderedLists = trackRenders([feedList, readList, detailList]);

  await fillField('Review', 'At');

  expect(countRenderedLists()).toBe(0);
});

it('shows no recycled row as liked or revealed', async () => {
  createFeed(101);
  await renderApp(phone);
  await pressButton('Like, 0 likes', getCard('Title 1'));
  await pressButton('Read it', getCard('Title 1'));
  expect(getCard('Text 1').getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  await scrollToRow(10);

  for (const rowIndex of range(20, 100, 12)) {
    await scrollToRow(rowIndex);

    const cardCount = getCardElements().length;
    expect(screen.getAllByText('Hidden to avoid spoilers')).toHaveLength(cardCount);
    expect(screen.getAllByLabelText('Like, 0 likes')).toHaveLength(cardCount);
  }
  expect(getCard('Title 101').getByText('Read it')).toBeOnTheScreen();
});

it('mounts a bounded number of tiles in Mine for 5,000 titles', async () => {
  range(5000).forEach(() => server.createReadEntry({ user }));
  await renderApp(phone);

  await selectTab('Mine');

  expect(screen.getByLabelText('All 5,000')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Manga \d+$/).length).toBeLessThan(60);
});
