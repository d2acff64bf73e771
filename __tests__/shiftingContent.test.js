import { createPhone } from '../test/createPhone';
import { flushAppUpdates, pressButton, pressLink, pullToRefresh } from '../test/gestures';
import { launchServices } from '../test/launchServices';
import { getCard, getCardElements } from '../test/queries';
import { renderApp } from '../test/renderApp';
import { createMemoryServer } from '../test/server/createMemoryServer.mjs';

let server, user, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  phone = createPhone(server, user);
});

it('ignores a second tap that lands on a new confirmation', async () => {
  server.createReview({ user, manga: server.createManga({ title: 'Pluto' }) });
  await renderApp(phone);
  await pressLink(/Pluto/);
  await pressButton('Manga options');

  await pressButton('Remove from my list');
  await pressButton('Remove from my list');

  expect(server.findReviews(user)).toHaveLength(1);
});

it('ignores Read it on a card that a reload has just inserted', async () => {
  server.createReview();
  await launchServices(phone);
  const manga = server.createManga({ title: 'Monster' });
  server.createReview({ manga });
  const releaseFeed = phone.network.holdResponse('GET /reviews');
  await renderApp(phone);
  await flushAppUpdates(releaseFeed);

  await pressButton('Read it', getCard('Monster'));

  expect(manga.readerIds).not.toContain(user.id);
});

it('ignores a layout event from a row that has been removed', async () => {
  const findLayoutHandler = (element) =>
    element.props.onLayout ?? findLayoutHandler(element.parent);
  const review = server.createReview();
  await renderApp(phone);
  const handleLayout = findLayoutHandler(getCardElements()[0]);
  server.database.reviews.delete(review.id);
  await pullToRefresh();

  const emitLayout = () => handleLayout({ nativeEvent: { layout: { width: 400, height: 100 } } });

  expect(emitLayout).not.toThrow();
});
