import { beforeEach, describe, expect, it } from 'vitest';
import { createClient, listItems } from './support/client.js';
import { createManga, createUser } from './support/factories.js';

let client;

beforeEach(async () => {
  client = createClient(await createUser());
});

const previewText = async (text) =>
  (await client.post('/import-previews').send({ text }).expect(200)).body;

describe('an import preview', () => {
  it('matches whole titles in any letter case, one per line', async () => {
    await createManga({ title: 'Monster' });
    await createManga({ title: 'Yes, No, or Maybe?' });

    const preview = await previewText(' MONSTER \r\n\r\nYes, No, or Maybe?\nmonster\nPluto');

    expect(preview).toMatchObject({
      matchedManga: [{ title: 'Monster' }, { title: 'Yes, No, or Maybe?' }],
      ambiguousTitles: [],
      unmatchedTitles: ['Pluto'],
      skippedCount: 0,
    });
  });

  it('adds nothing to the read list', async () => {
    await createManga({ title: 'Monster' });

    await previewText('Monster');

    expect(await listItems(client, '/read-entries')).toEqual([]);
  });

  it.each([
    ['a prefix', 'Tokyo Ghoul'],
    ['a typo', 'Tokyo Goul:re'],
  ])('does not match %s', async (description, title) => {
    await createManga({ title: 'Tokyo Ghoul:re' });

    expect(await previewText(title)).toMatchObject({ matchedManga: [], unmatchedTitles: [title] });
  });

  it('lists both candidates for a title of two works', async () => {
    await createManga({ title: 'orange', author: 'Ichigo Takano', readerCount: 1 });
    await createManga({ title: 'Orange', author: 'Benjamin' });

    expect(await previewText('Orange')).toMatchObject({
      matchedManga: [],
      ambiguousTitles: [{ candidates: [{ author: 'Ichigo Takano' }, { author: 'Benjamin' }] }],
    });
  });

  it.each([
    ['a keyword', 'Berserk: The Prototype'],
    ['a title with other punctuation', 'Berserk!!'],
  ])('lists a candidate without matching it for %s', async (description, title) => {
    await createManga({ title: 'Berserk', keywords: ['Berserk: The Prototype'] });

    expect(await previewText(title)).toMatchObject({
      matchedManga: [],
      ambiguousTitles: [{ title, candidates: [{ title: 'Berserk' }] }],
    });
  });

  it('distinguishes works whose titles differ in punctuation', async () => {
    await createManga({ title: 'Doubt' });
    await createManga({ title: 'Doubt!!' });

    expect((await previewText('Doubt!!')).matchedManga).toMatchObject([{ title: 'Doubt!!' }]);
  });

  it('matches a manga whose keyword repeats its title', async () => {
    await createManga({ title: 'One Piece', keywords: ['ONE PIECE'] });

    expect((await previewText('One Piece')).matchedManga).toHaveLength(1);
  });
});
