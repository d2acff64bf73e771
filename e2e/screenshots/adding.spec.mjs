import { READER, test } from './fixtures.mjs';

test('search and compose', async ({ openSampleApp, backend, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.pressButton('Add');
  await captureScreen('adding-search', app.getText('Most read'));
  await app.fillSearch('blue');
  await captureScreen('adding-results', app.getText('Shinichi Ishizuka'));
  await app.pressButton(/^Blue Giant/);
  await app.fillField(
    'Review',
    "You can hear it. I don't know how ink does that, but you can hear it",
  );
  await captureScreen('adding-compose', app.getButton('Discard draft'));
  await backend.database.User.update({ banned: true }, { where: { id: READER.id } });
  await app.pressButton('Send');
  await captureScreen('error-compose-refused', app.getText("Your account can't post right now."));
  await app.pressButton('Back');
  await app.pressButton('Close');
  await app.selectTab('Mine');
  await captureScreen('error-mine-refused-draft', app.getText('Open draft'));
  await app.getText('Open draft').click();
  await app.fillField('Review', 'So good. '.repeat(113));
  await captureScreen('error-compose-too-long', app.getText(/^Too long/));
});

test('a title request', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.pressButton('Add');
  await app.fillSearch('shingeki');
  await captureScreen('adding-results-other-title', app.getText('Shingeki no Kyojin'));
  await app.fillSearch('Hirayasumi');
  await captureScreen('error-search-not-found', app.getText('Not found'));
  await app.pressButton('Request this title');
  await app.fillField('Author · optional', 'Keigo Shinzo');
  await captureScreen('adding-title-request', app.getButton('Submit'));
  await app.pressButton('Submit');
  await captureScreen('error-already-requested', app.getText('Already requested'));
  await app.pressButton('Back');
  await captureScreen('sheet-discard', app.getButton('Keep editing'));
});

test('a list import', async ({ openSampleApp, captureScreen }) => {
  const app = await openSampleApp(READER);
  await app.selectTab('Settings');
  await app.pressButton('Import a list');
  await captureScreen('settings-import', app.getButton('Choose a file'));
  await app.chooseFile('anime.xml', '<myanimelist><anime></anime></myanimelist>');
  await captureScreen('error-import', app.getText(/anime list/));
  const rows = [
    'Pluto,2',
    'Berserk,2',
    'Golden Kamuy,2',
    'Ao no Hako,2',
    'Akira,2',
    'One Piece,Reading',
  ];
  await app.chooseFile('list.csv', ['title,status', ...rows].join('\n'));
  await captureScreen('settings-import-preview', app.getButton('Add 3 titles'));
});
