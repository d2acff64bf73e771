import { compact, dropRightWhile, isEqual, snakeCase } from 'es-toolkit';
import Papa from 'papaparse';
import { createDamagedFileError, RequestError } from '../errors.js';

const MAX_COLUMN_COUNT = 100;
const TITLE_HEADER_CELL = /(^|[,;\t])[ "\u00A0]*title[ "\u00A0]*([,;\t]|$)/i;

const countLineBreaks = (text) => text.split('\n').length - 1;

const normalizeCell = (value) =>
  value
    .normalize('NFC')
    .replace(/[ \t\n\u00A0]+/g, ' ')
    .trim();

// The header decides: Papa Parse's guess fails on rows that omit cells or hold unquoted commas.
// A one-column header has no separator, and a tab leaves the commas and semicolons in its titles.
const getDelimiter = (headerLine) => {
  const [, precedingDelimiter, followingDelimiter] = headerLine.match(TITLE_HEADER_CELL);
  return precedingDelimiter || followingDelimiter || '\t';
};

// Concatenated files repeat their header. In a one-column file, "title" can also be a title.
const isRepeatedHeader = (record, header) =>
  header.values.length > 1 && isEqual(record.values, header.values);

const parseRecords = (text, { delimiter, firstLineNumber, maxRecordCount }) => {
  const records = [];
  let scannedLength = 0;
  let lastLineNumber = firstLineNumber;

  Papa.parse(text, {
    delimiter,
    skipEmptyLines: 'greedy',
    step: ({ data: values, errors, meta }, parser) => {
      // meta.cursor is the offset after the line break that ends the record.
      const recordEnd = meta.cursor - 1;
      lastLineNumber += countLineBreaks(text.slice(scannedLength, recordEnd));
      scannedLength = recordEnd;
      const record = {
        lineNumber: lastLineNumber - countLineBreaks(values.join('')),
        values: values.map(normalizeCell),
        quoteError: errors.find((error) => error.type === 'Quotes')?.message,
      };
      if (records.length === 0 || !isRepeatedHeader(record, records[0])) {
        records.push(record);
      }
      if (records.length === maxRecordCount) {
        parser.abort();
      }
    },
  });
  return records;
};

const parseColumnNames = (header) => {
  const createHeaderError = (message) =>
    createDamagedFileError(`Line ${header.lineNumber}: ${message}`);
  if (header.quoteError) {
    throw createHeaderError(header.quoteError);
  }
  const columnNames = dropRightWhile(header.values, (value) => value === '').map(snakeCase);
  if (columnNames.length > MAX_COLUMN_COUNT) {
    throw createHeaderError(`The header has more than ${MAX_COLUMN_COUNT} columns`);
  }
  const repeatedName = compact(columnNames).find(
    (name, index, names) => names.indexOf(name) < index,
  );
  if (repeatedName) {
    throw createHeaderError(`The header has more than one "${repeatedName}" column`);
  }
  return columnNames;
};

const findSyntaxError = ({ values, quoteError }, columnCount) => {
  const extraIndex = values.findIndex((value, index) => index >= columnCount && value !== '');
  if (extraIndex === -1) {
    return quoteError;
  }
  return `Cell ${extraIndex + 1} ("${values[extraIndex]}") has no column name. A value that contains the separator must be quoted.`;
};

/**
 * Parses CSV text whose header has a "title" column. Lines above the header, and rows after the
 * first `maxRowCount`, are ignored.
 * @returns {{ lineNumber: number, cells: Record<string, string>, syntaxError?: string }[]}
 *   The keys of `cells` are the header's names in snake case, and an absent cell is blank.
 */
export const parseTitleTable = (text, { maxRowCount = Infinity } = {}) => {
  const lines = text.trimEnd().split(/\r\n?|\n/);
  const headerIndex = lines.findIndex((line) => TITLE_HEADER_CELL.test(line));
  if (headerIndex === -1) {
    const message = 'The file has no header row with a "title" column';
    throw new RequestError(400, 'title_column_missing', message);
  }

  const [header, ...records] = parseRecords(lines.slice(headerIndex).join('\n'), {
    delimiter: getDelimiter(lines[headerIndex]),
    firstLineNumber: headerIndex + 1,
    maxRecordCount: maxRowCount + 1,
  });
  const columnNames = parseColumnNames(header);
  return records.map((record) => ({
    lineNumber: record.lineNumber,
    cells: Object.fromEntries(columnNames.map((name, index) => [name, record.values[index] ?? ''])),
    syntaxError: findSyntaxError(record, columnNames.length),
  }));
};
