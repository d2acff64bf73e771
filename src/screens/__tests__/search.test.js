import { fireEvent, screen } from '@testing-library/react-native';
import { createPhone } from '../../../test/createPhone';
import {
  advanceAppTime,
  fillField,
  pressButton,
  searchCatalog,
  selectTab,
  setConnected,
} from '../../../test/gestures';
import { renderApp } from '../../../test/renderApp';
import { createMemoryServer } from '../../../test/server/createMemoryServer.mjs';

let server, user, manga, phone;

beforeEach(() => {
  server = createMemoryServer();
  user = server.createUser();
  manga = server.createManga({ title: 'Pluto' });
  phone = createPhone(server, user);
});

it('sends one request, 300 ms after the last keystroke', async () => {
  await renderApp(phone);
  await pressButton('Add');
  phone.network.clearRequestLog();

  await fillField('Title or author', 'p');
  fireEvent.changeText(screen.getByLabelText('Title or author'), 'pl');
  await advanceAppTime(299);
  expect(phone.network.requestLog).toEqual([]);

  await advanceAppTime(1);
  expect(phone.network.requestLog).toEqual(['GET /manga']);
});

it('shows the loading state', async () => {
  await renderApp(phone);
  phone.network.holdResponse('GET /manga', { count: Infinity });

  await searchCatalog('Pluto');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('shows the error state', async () => {
  await renderApp(phone);
  phone.network.injectStatus('GET /manga', 500, { count: Infinity });

  await searchCatalog('Pluto');

  expect(screen.getByLabelText("Couldn't load. Pull to retry.")).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => {
    await renderApp(phone);
    await setConnected(phone, false);
    await searchCatalog('Pluto');
  });

  it('says that it needs a connection', () => {
    expect(screen.getByText('Search needs a connection.')).toBeOnTheScreen();
  });

  it('shows the results on reconnect', async () => {
    await setConnected(phone, true);

    expect(screen.getByRole('button', { name: manga.title })).toBeOnTheScreen();
  });
});

describe('for a missing title', () => {
  beforeEach(async () => {
    await renderApp(phone);
    await searchCatalog('Billy Bat');
    await pressButton('Request this title');
    await pressButton('Submit');
  });

  it('returns to Search after a request', () => {
    expect(screen.getByText('Request sent')).toBeOnTheScreen();
    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });

  it('lists the request in Settings as pending', async () => {
    await pressButton('Close');
    await selectTab('Settings');

    expect(screen.getByText('Billy Bat')).toBeOnTheScreen();
    expect(screen.getByText('pending')).toBeOnTheScreen();
  });

  it('refuses a second request', async () => {
    await pressButton('Request this title');
    await pressButton('Submit');

    expect(screen.getByText('Already requested')).toBeOnTheScreen();
  });
});
