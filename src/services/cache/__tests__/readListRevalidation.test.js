import { range } from 'es-toolkit';
import { createPhone } from '../../../../test/createPhone';
import { launchServices } from '../../../../test/launchServices';
import { createMemoryServer } from '../../../../test/server/createMemoryServer.mjs';
import { flushPromises } from '../../../../test/timers';

it('reloads only the first page of a long read list on foreground', async () => {
  const server = createMemoryServer();
  const user = server.createUser();
  range(501).forEach(() => server.createReadEntry({ user, manga: server.createManga() }));
  const phone = createPhone(server, user);
  await launchServices(phone);
  phone.network.clearRequestLog();

  phone.appState.setState('active');
  await flushPromises();

  expect(phone.network.countRequests('GET /read-entries')).toBe(1);
});
