import { describe, expect, it } from 'vitest';
import { parseCatalogFile } from '../src/parsers/parseCatalogFile.js';

const parseText = (text) => parseCatalogFile(Buffer.from(text));

describe('parseCatalogFile', () => {
  it.each([
    ['commas', 'title,author\nBerserk,"Miura, Gaga"\n銀魂,\n'],
    ['a BOM and CRLF', '\uFEFFtitle,author\r\nBerserk,"Miura, Gaga"\r\n銀魂,\r\n'],
    ['CR line breaks', 'title,author\rBerserk,"Miura, Gaga"\r銀魂,'],
    ['semicolons and unquoted commas', 'title;author\nBerserk;Miura, Gaga\n銀魂;'],
    ['semicolons and an absent cell', 'title;author\nBerserk;Miura, Gaga\n銀魂'],
    ['tabs', 'title\tauthor\nBerserk\tMiura, Gaga\n銀魂\t\n'],
    ['another header case and column order', '" AUTHOR ",Title\n"Miura, Gaga",Berserk\n,銀魂'],
    ['empty rows', '\n;\ntitle;author\n\nBerserk;Miura, Gaga\n;\n銀魂;\n;\n'],
    ['empty columns', ';title;author;;\n;Berserk;Miura, Gaga;;\n;銀魂;;;'],
    ['a title row', 'Catalog, spring, draft\n\ntitle;author\nBerserk;Miura, Gaga\n銀魂;'],
    ['a separator declaration', 'sep=;\ntitle;author\nBerserk;Miura, Gaga\n銀魂;'],
    ['padded cells', 'title ; author\n Berserk ; Miura, Gaga\u00A0\n銀魂 ; '],
    ['a repeated header', 'title;author\nBerserk;Miura, Gaga\ntitle;author\n銀魂;'],
  ])('reads a file with %s', (description, text) => {
    expect(parseText(text)).toEqual({
      rows: [
        { title: 'Berserk', author: 'Miura, Gaga' },
        { title: '銀魂', author: '' },
      ],
      errors: [],
      ignoredColumnNames: [],
    });
  });

  it('reads commas and semicolons as text in a one-column file', () => {
    const { rows } = parseText('Title\nYes, No, or Maybe?\nSteins;Gate\n"Goodbye, Eri"');

    expect(rows.map((row) => row.title)).toEqual([
      'Yes, No, or Maybe?',
      'Steins;Gate',
      'Goodbye, Eri',
    ]);
  });

  it.each(['cover_url', 'Cover URL', 'coverUrl', 'COVER_URL'])('reads the column "%s"', (name) => {
    const { rows } = parseText(`title,${name}\nNana,https://covers.example/nana.jpg`);

    expect(rows).toMatchObject([{ coverUrl: 'https://covers.example/nana.jpg' }]);
  });

  it.each([
    ['a decomposed accent', 'Poke\u0301mon Adventures'],
    ['a no-break space', 'Pokémon\u00A0Adventures'],
    ['a line break', '"Pokémon\r\nAdventures"'],
  ])('normalizes %s in a cell', (description, cell) => {
    expect(parseText(`title\n${cell}`).rows).toMatchObject([{ title: 'Pokémon Adventures' }]);
  });

  it('splits keywords, dropping blanks and duplicates', () => {
    const { rows } = parseText('title,keywords\nNana, ナナ || NANA |ナナ');

    expect(rows).toMatchObject([{ keywords: ['ナナ', 'NANA'] }]);
  });

  it.each([
    ['a blank title', ',Author', 'title must not be blank'],
    ['a long title', 'x'.repeat(301), 'title must have at most 300 characters, received 301'],
    [
      'a long author',
      `A,${'x'.repeat(301)}`,
      'author must have at most 300 characters, received 301',
    ],
    [
      'an http cover_url',
      'A,,http://covers.example/a',
      'cover_url must start with https:// and contain no spaces, received "http://covers.example/a"',
    ],
    [
      'a long keyword',
      `A,,,a|${'x'.repeat(301)}`,
      'keywords entry 2 must have at most 300 characters, received 301',
    ],
    [
      '31 keywords',
      `A,,,${[...Array(31).keys()].join('|')}`,
      'keywords must have at most 30 entries, received 31',
    ],
    ['NUL', 'A\0', 'The row contains a NUL character'],
    [
      'an extra cell',
      'A,,,,extra',
      'Cell 5 ("extra") has no column name. A value that contains the separator must be quoted.',
    ],
    ['an unclosed quote', '"A,B\nC,D', 'Quoted field unterminated'],
  ])('reports %s', (description, row, message) => {
    const { errors } = parseText(`title,author,cover_url,keywords\n${row}`);

    expect(errors).toEqual([`Line 2: ${message}`]);
  });

  it('counts title rows, empty rows and multiline cells in line numbers', () => {
    const { errors } = parseText(
      'Catalog\r\n\r\ntitle,author\r\n"A\r\nB",C\r\n\r\n,"D\r\nE"\r\n,\r\n,F',
    );

    expect(errors).toEqual(['Line 7: title must not be blank', 'Line 10: title must not be blank']);
  });

  it('reports a value that an unquoted comma moves into an unnamed column', () => {
    const { errors } = parseText('title,author,,\nBerserk,Miura, Gaga,');

    expect(errors).toEqual([expect.stringContaining('Line 2: Cell 3 ("Gaga") has no column name')]);
  });

  it('refuses a header that repeats a column', () => {
    expect(() => parseText('title,author,Title\nA,B,C')).toThrow(
      'Line 1: The header has more than one "title" column',
    );
  });

  it('refuses a header with an unclosed quote', () => {
    expect(() => parseText('title,"author\nA,B')).toThrow('Line 1: Quoted field unterminated');
  });

  it('refuses a file with no title column', () => {
    expect(() => parseText('name,author\nA,B')).toThrow('no header row with a "title" column');
  });
});
