import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import { createManga, createReadEntry, createUser } from './support/factories.js';
import { runNodeProcess } from './support/processes.js';

const STORED_FIELDS = {
  title: 'Berserk',
  author: 'Kentarou Miura',
  coverUrl: 'https://covers.example/berserk.jpg',
  keywords: ['ベルセルク'],
};

const runImport = async (content, ...flags) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'atogaki-catalog-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'catalog.csv'), content);
  return runNodeProcess(['scripts/importCatalog.js', 'catalog.csv', ...flags], {
    INIT_CWD: directory,
  });
};

const listCatalog = () => database.Manga.findAll({ order: ['title', 'author'], raw: true });

describe('catalog:import', () => {
  it('adds searchable manga from a spreadsheet file', async () => {
    const result = await runImport(
      "\uFEFFOur catalog;;\r\nAuthor;TITLE;Keywords\r\n;;\r\nKaku, Y.;Jigokuraku $1;Hell's Paradise\r\n",
    );

    const results = await listItems(createClient(await createUser()), '/manga?q=hells');
    expect(result.exitCode).toBe(0);
    expect(results).toMatchObject([{ title: 'Jigokuraku $1', author: 'Kaku, Y.' }]);
  });

  it('prints progress and counts', async () => {
    await createManga({ title: 'Nana' });
    await createManga({ title: 'Pluto' });

    const result = await runImport(
      'title,author,keywords\nNana\nPluto,,プルートウ\nPluto,Another Author',
    );

    expect(result.stdout).toBe('Saved 2 of 2\n1 added, 1 updated, 1 unchanged\n');
  });

  it('updates a manga and keeps the values of blank cells', async () => {
    const manga = await createManga(STORED_FIELDS);
    await createReadEntry({ manga });

    await runImport('title,author,cover_url,keywords\nBERSERK,Kentarou Miura,,Guts');

    expect(await listCatalog()).toMatchObject([
      { ...STORED_FIELDS, id: manga.id, title: 'BERSERK', keywords: ['Guts'], readerCount: 1 },
    ]);
  });

  it('changes nothing on a second run of a file with duplicate rows', async () => {
    const content = 'title,keywords\nNana,ナナ\nNANA,\nPluto,';
    await runImport(content);
    const catalog = await listCatalog();

    const result = await runImport(content);

    expect(result.stdout).toBe('0 added, 0 updated, 2 unchanged\n');
    expect(await listCatalog()).toEqual(catalog);
  });

  it('saves nothing with --dry-run', async () => {
    const result = await runImport('title\nNana', '--dry-run');

    expect(result.stdout).toBe('1 added, 0 updated, 0 unchanged\nDry run: nothing was saved.\n');
    expect(await listCatalog()).toEqual([]);
  });

  it('names the columns that it ignores', async () => {
    const result = await runImport('title,Authors\nNana,Ai Yazawa');

    expect(result).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining('Ignored columns: authors.'),
    });
  });

  it('lists invalid rows by line and imports nothing', async () => {
    const result = await runImport('title,author\n,A\nNana,B\n\n,C');

    expect(result).toMatchObject({
      exitCode: 1,
      stderr:
        'Line 2: title must not be blank\nLine 5: title must not be blank\nNothing was imported.\n',
    });
    expect(await listCatalog()).toEqual([]);
  });

  it('refuses a file that is not UTF-8', async () => {
    const result = await runImport(Buffer.from('title\nPokémon', 'latin1'));

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('not UTF-8') });
  });

  it('prints its usage without a file argument', async () => {
    const result = await runNodeProcess(['scripts/importCatalog.js']);

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Usage:') });
  });
});
