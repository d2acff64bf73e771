import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_SORTED_MATCH_COUNT } from '../src/search/findDirectMatches.js';
import { importCatalog } from '../src/services/catalogImport.js';
import { createClient, listItems } from './support/client.js';
import { database } from './support/database.js';
import { createManga, createUser } from './support/factories.js';

let client;

beforeEach(async () => {
  client = createClient(await createUser());
});

const searchManga = (query) => listItems(client, `/manga?q=${encodeURIComponent(query)}`);

const searchTitles = async (query) => (await searchManga(query)).map((manga) => manga.title);

const createTitles = (titles) => Promise.all(titles.map((title) => createManga({ title })));

describe('matching', () => {
  it.each([
    ['one character', 'v', 'Vagabond'],
    ['two letters inside the title', 'ab', 'Vagabond'],
    ['one kanji inside the title', '魂', '銀魂'],
    ['another letter case', 'VAGABOND', 'Vagabond'],
    ['no accent', 'poke', 'Pokémon'],
    ['an added accent', 'Haikyū', 'Haikyuu!!'],
    ['full-width letters', 'ＮＡＲ', 'Naruto'],
    ['half-width katakana', 'ﾍﾞﾙ', 'ベルセルク'],
    ['hiragana for katakana', 'べる', 'ベルセルク'],
    ['Hangul', '혼자', '나 혼자만 레벨업'],
    ['no punctuation', 'one punch man', 'One Punch-Man'],
    ['added punctuation', 'Nana!!', 'Nana'],
    ['a typographic apostrophe', 'Hell’s', "Hell's Paradise"],
    ['no spaces', 'onep', 'One Piece'],
    ['added spaces', '  chain   saw ', 'Chainsaw Man'],
    ['a multiplication sign', 'SPY×F', 'Spy x Family'],
    ['a typed fraction', 'ranma 1/2', 'Ranma ½'],
    ['words in another order', 'alchemist fullmetal', 'Fullmetal Alchemist'],
    ['a percent sign', '%', '100% Perfect Girl'],
    ['an underscore', '_', 'Re_Birth'],
    ['a backslash', '\\', 'A\\B'],
    ['a title that is one symbol', '&', '&'],
  ])('finds a title by %s', async (description, query, title) => {
    await createTitles([title, 'Monster']);

    expect(await searchTitles(query)).toEqual([title]);
  });

  it('distinguishes voiced from unvoiced kana', async () => {
    await createTitles(['ベルセルク', 'ヘルシング']);

    expect(await searchTitles('ヘル')).toEqual(['ヘルシング']);
  });

  it.each(['urasawa', 'urasawa naoki', 'urasawa monster'])(
    'matches the author for "%s"',
    async (query) => {
      const manga = await createManga({ title: 'Monster', author: 'Naoki Urasawa' });
      await createManga({ title: 'Monster', author: 'Another Author' });

      expect(await searchManga(query)).toMatchObject([{ id: manga.id }]);
    },
  );

  it('names the keyword that matched', async () => {
    await createManga({ title: 'Shingeki no Kyojin', keywords: ['進撃の巨人', 'Attack on Titan'] });

    expect(await searchManga('attack')).toMatchObject([{ matchedKeyword: 'Attack on Titan' }]);
  });

  it('names no keyword when the main title matches too', async () => {
    await createManga({ title: 'Berserk', keywords: ['Berserk: The Prototype'] });

    expect(await searchManga('bers')).toMatchObject([{ matchedKeyword: null }]);
  });

  it('accepts reserved characters that the client did not encode', async () => {
    await createTitles(['Haikyuu!!']);

    expect(await listItems(client, '/manga?q=Haikyuu!!')).toHaveLength(1);
  });

  it('returns nothing for a query that normalization reduces to nothing', async () => {
    await createTitles(['Monster']);

    expect(await searchTitles('\u0301')).toEqual([]);
  });
});

describe('ranking', () => {
  it('orders exact matches, then prefixes, then the rest', async () => {
    await createManga({ title: 'My Monster', readerCount: 9 });
    await createManga({ title: 'Monster Musume', readerCount: 5 });
    await createManga({ title: 'Monster' });

    expect(await searchTitles('monster')).toEqual(['Monster', 'Monster Musume', 'My Monster']);
  });

  it('orders equal matches by readerCount, then by shorter title', async () => {
    await createTitles(['Blue Period', 'Blue Box']);
    await createManga({ title: 'Blue Exorcist', readerCount: 1 });

    expect(await searchTitles('blue')).toEqual(['Blue Exorcist', 'Blue Box', 'Blue Period']);
  });

  it('orders an exact main title before an exact keyword with equal readerCount', async () => {
    await createManga({ title: 'Cherish', keywords: ['Happiness'] });
    await createManga({ title: 'Happiness' });

    expect(await searchTitles('happiness')).toEqual(['Happiness', 'Cherish']);
  });

  it('orders an exact keyword before an exact main title with a lower readerCount', async () => {
    await createManga({ title: 'Kimetsu no Yaiba', keywords: ['Demon Slayer'], readerCount: 1 });
    await createManga({ title: 'Demon Slayer' });

    expect(await searchTitles('demon slayer')).toEqual(['Kimetsu no Yaiba', 'Demon Slayer']);
  });

  it.each([
    ['prefix', 'blue'],
    ['word', 'box'],
  ])('finds the most read of too many %s matches to sort', async (description, query) => {
    const rows = range(MAX_SORTED_MATCH_COUNT).map((index) => ({
      title: `Blue Box ${index}`,
      author: '',
    }));
    await importCatalog(database, rows);
    await createManga({ title: 'Blue Box Zero', readerCount: 1 });
    await createManga({ title: 'Monster', readerCount: 2 });

    const [firstTitle] = await searchTitles(query);

    expect(firstTitle).toBe('Blue Box Zero');
  });

  it('applies limit across the kinds of match', async () => {
    await createTitles(['Blue', 'Blue Box', 'Blue Period', 'Grand Blue']);

    const results = await listItems(client, '/manga?q=blue&limit=2');

    expect(results).toMatchObject([{ title: 'Blue' }, { title: 'Blue Box' }]);
  });

  it.each(['/manga', '/manga?q=', '/manga?q=%20'])('lists the most read at %s', async (path) => {
    await createManga({ title: 'Nana', readerCount: 1 });
    await createManga({ title: 'Vagabond', readerCount: 2 });

    expect(await listItems(client, path)).toMatchObject([{ title: 'Vagabond' }, { title: 'Nana' }]);
  });
});

describe('typos', () => {
  beforeEach(() => createTitles(['Vagabond', 'Chainsaw Man', 'Fullmetal Alchemist', 'Nana']));

  it.each([
    ['a missing letter', 'vagabnd', 'Vagabond'],
    ['an added letter', 'vagabound', 'Vagabond'],
    ['a wrong first letter', 'bagabond', 'Vagabond'],
    ['transposed letters', 'chainsaw mna', 'Chainsaw Man'],
    ['two errors in a long title', 'fulmetal alchemyst', 'Fullmetal Alchemist'],
    ['an error in a prefix', 'fulmetal', 'Fullmetal Alchemist'],
  ])('finds a title despite %s', async (description, query, title) => {
    expect(await searchTitles(query)).toEqual([title]);
  });

  it.each(['Dorohedoro', 'Chainsaw Wizard', 'nxn'])('returns nothing for "%s"', async (query) => {
    expect(await searchTitles(query)).toEqual([]);
  });

  it('names no keyword when the main title is equally close', async () => {
    await createManga({ title: 'Clannad', keywords: ['CLANNAD'] });

    expect(await searchManga('clanqad')).toMatchObject([{ matchedKeyword: null }]);
  });

  it('adds no typo match to a direct match', async () => {
    await createTitles(['Hana']);

    expect(await searchTitles('hana')).toEqual(['Hana']);
  });
});
