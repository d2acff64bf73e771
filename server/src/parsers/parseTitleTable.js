import { snakeCase, zipObject } from 'es-toolkit';
import Papa from 'papaparse';
import { RequestError } from '../errors.js';

const TITLE_HEADER_CELL = /(^|[,;\t])[ "\u00A0]*title[ "\u00A0]*([,;\t]|$)/i;

const countLineBreaks = (text) => text.split('\n').length - 1;

const parseRecords = (text, { firstLineNumber, maxRecordCount }) => {
  const records = [];
  let scannedLength = 0;
  let lastLineNumber = firstLineNumber;

  Papa.parse(text, {
    delimitersToGuess: [',', ';', '\t'],
    skipEmptyLines: 'greedy',
    step: ({ data: values, errors, meta }, parser) => {
      // meta.cursor is the offset after the line break that ends the record.
      const recordEnd = meta.cursor - 1;
      lastLineNumber += countLineBreaks(text.slice(scannedLength, recordEnd));
      scannedLength = recordEnd;
      records.push({
        lineNumber: lastLineNumber - countLineBreaks(values.join('')),
        values: values.map((value) => value.trim()),
        quoteError: errors.find((error) => error.type === 'Quotes')?.message,
      });
      if (records.length === maxRecordCount) {
        parser.abort();
      }
    },
  });
  return records;
};

const findSyntaxError = (record, columnCount) => {
  const hasExtraCells = record.values.slice(columnCount).some((value) => value !== '');
  if (hasExtraCells) {
    return `The row has ${record.values.length} cells, but the header has ${columnCount}`;
  }
  return record.quoteError;
};

/**
 * Parses CSV text whose header has a "title" column. Lines above the header, and rows after the
 * first `maxRowCount`, are ignored.
 * @returns {{ lineNumber: number, cells: Record<string, string>, syntaxError?: string }[]}
 *   The keys of `cells` are the header's names in snake case.
 */
export const parseTitleTable = (text, { maxRowCount = Infinity } = {}) => {
  const lines = text.trimEnd().split(/\r\n?|\n/);
  const headerIndex = lines.findIndex((line) => TITLE_HEADER_CELL.test(line));
  if (headerIndex === -1) {
    const message = 'The file has no header row with a "title" column';
    throw new RequestError(400, 'title_column_missing', message);
  }

  const [header, ...records] = parseRecords(lines.slice(headerIndex).join('\n'), {
    firstLineNumber: headerIndex + 1,
    maxRecordCount: maxRowCount + 1,
  });
  const columnNames = header.values.map(snakeCase);
  return records.map((record) => ({
    lineNumber: record.lineNumber,
    cells: zipObject(columnNames, record.values),
    syntaxError: findSyntaxError(record, columnNames.length),
  }));
};
