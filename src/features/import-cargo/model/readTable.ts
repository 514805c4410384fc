import { ensureString } from 'ensure-string';
import Papa from 'papaparse';

import { findMaxBy, sumBy } from '../../../shared/collections/collections';
import type { ExternalFile } from '../../../shared/services/services';

export const TABLE_LIMITS = { maxSizeMb: 5, maxRowCount: 10_000 };

const MAX_FILE_SIZE_BYTES = TABLE_LIMITS.maxSizeMb * 1024 * 1024;

const SAMPLE_LENGTH = 16_384;

/** In order of preference. A comma comes last, because it also occurs in numbers. */
const DELIMITERS = ['\t', ';', '|', ','];

/** Control characters of workbooks and images, or the start of a PDF, RTF, XML or HTML file. */
const BINARY_PATTERN = /[\x01-\x08\x0E-\x19]|^\s*(%PDF|{\\rtf|<[?!]|<html|<table)/i;

export type ReadFailure = 'empty' | 'tooLarge' | 'tooManyRows' | 'binary' | 'noTable';

export type ReadResult = { table: string[][] } | { failure: ReadFailure };

/** The right delimiter leaves no other one in a cell, and isolates the numbers. */
function scoreCell(cell: string): number {
  if (cell.trim() === '' || /[\t;|]/.test(cell)) return 0;
  return /^[\d., ]+$/.test(cell) ? 2 : 1;
}

/** Papa Parse's own guess is misled by title rows and decimal commas. */
function detectDelimiter(sample: string): string | undefined {
  return findMaxBy(DELIMITERS, (delimiter) => {
    const { data } = Papa.parse<string[]>(sample, { delimiter, newline: '\n' });
    return sumBy(data.filter((cells) => cells.length > 1).flat(), scoreCell);
  });
}

function splitRows(text: string, delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  if (errors.length === 0) return data;
  // An unbalanced quote makes the following rows part of its cell, so each line is parsed alone.
  return text.split('\n').map((line) => {
    const result = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
    return result.errors.length === 0 ? (result.data[0] ?? ['']) : line.split(delimiter);
  });
}

/** Splits pasted or CSV text into cells. The index of a row is its row number minus 1. */
export function parseTable(source: string): ReadResult {
  if (source.length > MAX_FILE_SIZE_BYTES) return { failure: 'tooLarge' };
  if (BINARY_PATTERN.test(source.slice(0, SAMPLE_LENGTH))) return { failure: 'binary' };
  const text = source.replace(/\r\n?/g, '\n');
  if (text.trim() === '') return { failure: 'empty' };

  const table = splitRows(text, detectDelimiter(text.slice(0, SAMPLE_LENGTH)) ?? ',');
  const filledRows = table.filter((cells) => cells.some((cell) => cell.trim() !== ''));
  if (!filledRows.some((cells) => cells.length > 1)) return { failure: 'noTable' };
  // The header does not count, and neither do the empty rows that spreadsheets export at the end.
  if (filledRows.length > TABLE_LIMITS.maxRowCount + 1) return { failure: 'tooManyRows' };
  return { table: table.slice(0, table.lastIndexOf(filledRows[filledRows.length - 1]) + 1) };
}

export async function readFileTable(file: ExternalFile): Promise<ReadResult> {
  if (file.sizeBytes > MAX_FILE_SIZE_BYTES) return { failure: 'tooLarge' };
  return parseTable(ensureString(await file.readBytes()));
}
