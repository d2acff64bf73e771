import { parseReadListFile, parseReadListText } from '../parsers/parseReadList.js';
import { serializeImportPreview } from '../serializers/importPreview.js';
import { serializeReadListCsv } from '../serializers/readListCsv.js';
import { previewImport } from '../services/importPreviews.js';
import { addReadEntries, findAllReadEntries } from '../services/readEntries.js';

export const addImportExportRoutes = (router, { database }) => {
  router.post('/import-previews', async ({ files, body }, response) => {
    const readList = files
      ? await parseReadListFile(files[0].buffer)
      : parseReadListText(body.text);
    response.json(serializeImportPreview(await previewImport(database, readList)));
  });

  router.post('/read-entries', async ({ user, body }, response) => {
    response.json({ addedCount: await addReadEntries(database, user.id, body.mangaIds) });
  });

  router.get('/me/export', async ({ user }, response) => {
    const readEntries = await findAllReadEntries(database, user.id);
    response.attachment('atogaki-list.csv').send(serializeReadListCsv(readEntries));
  });
};
