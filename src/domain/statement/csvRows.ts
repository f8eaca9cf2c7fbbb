import Papa from 'papaparse';

import { splitIntoChunks, type ProgressReporter } from '../chunks';

export interface TextLine {
  /** One-based. */
  lineNumber: number;
  text: string;
}

export interface CsvRow {
  /** One-based line on which the row starts. */
  lineNumber: number;
  /** Untrimmed: read them with `getCellText`. */
  cells: string[];
}

const MAX_COLUMN_COUNT = 100;

const LINES_PER_CHUNK = 1000;
const MAX_LINES_PER_ROW = 8;

/** papaparse is quadratic in the number of quotes on a line, so it gets no longer line. */
const MAX_QUOTED_LINE_LENGTH = 20_000;

/** Returns a cell without padding, and without the wrappers of `'13 Aug'` and `="0012"`. */
export function getCellText(cells: readonly string[], columnIndex: number | null): string {
  const text = columnIndex === null ? '' : (cells[columnIndex] ?? '').trim();
  const firstCharacter = text[0];
  if (firstCharacter === "'" || firstCharacter === '"') {
    return text.length > 1 && text.endsWith(firstCharacter) ? text.slice(1, -1).trim() : text;
  }
  return firstCharacter === '=' && text[1] === '"' ? text.slice(2, -1).trim() : text;
}

export function getCellTexts(cells: readonly string[]): string[] {
  return cells.map((_, columnIndex) => getCellText(cells, columnIndex));
}

export function isPrintableAscii(text: string): boolean {
  return !/[^ -~]/.test(text);
}

/** Returns the non-blank lines of `text`, and stops after `maxLineCount` of them. */
export function splitLines(text: string, maxLineCount: number): TextLine[] {
  const normalizedText = text.replaceAll('\0', '').replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  const lines: TextLine[] = [];
  let startIndex = 0;
  let lineNumber = 1;
  while (startIndex < normalizedText.length && lines.length < maxLineCount) {
    const newlineIndex = normalizedText.indexOf('\n', startIndex);
    const endIndex = newlineIndex === -1 ? normalizedText.length : newlineIndex;
    const lineText = normalizedText.slice(startIndex, endIndex);
    if (lineText.trim() !== '') lines.push({ lineNumber, text: lineText });
    startIndex = endIndex + 1;
    lineNumber += 1;
  }
  return lines;
}

function parseCsv(text: string, delimiter: string): Papa.ParseResult<string[]> {
  // papaparse only recognizes a quote that directly follows the delimiter.
  const unpaddedText = text.replaceAll(`${delimiter} "`, `${delimiter}"`);
  // Without `newline`, papaparse guesses it, which is quadratic on Hermes.
  return Papa.parse<string[]>(unpaddedText, { delimiter, newline: '\n' });
}

function splitIgnoringQuotes(text: string, delimiter: string): string[] {
  return text.split(delimiter, MAX_COLUMN_COUNT);
}

/** Returns the cells of `text` when it is one row in which every quote is closed. */
function parseClosedRow(text: string, delimiter: string): string[] | null {
  if (text.length > MAX_QUOTED_LINE_LENGTH) return null;
  const { data, errors } = parseCsv(text.replace(/" $/, '"'), delimiter);
  const isClosed = data.length === 1 && errors.every(({ code }) => code !== 'MissingQuotes');
  return isClosed ? (data[0] ?? null) : null;
}

/** Parses the row that starts at `lines[0]`. A quoted cell may continue on the other lines. */
function parseLeadingRow(
  lines: readonly string[],
  delimiter: string,
): { cells: string[]; lineCount: number } {
  const [firstLine = ''] = lines;
  const unquotedCells = splitIgnoringQuotes(firstLine, delimiter);
  if (!firstLine.includes('"')) return { cells: unquotedCells, lineCount: 1 };

  for (const [lineIndex, line] of lines.entries()) {
    if (!line.includes('"')) continue;
    const cells = parseClosedRow(lines.slice(0, lineIndex + 1).join('\n'), delimiter);
    if (!cells) continue;
    // Two lines that each have a full set of cells are two rows with a stray quote.
    const areSeparateRows =
      lineIndex > 0 &&
      unquotedCells.length >= cells.length &&
      lines
        .slice(1, lineIndex + 1)
        .some((nextLine) => splitIgnoringQuotes(nextLine, delimiter).length >= cells.length);
    if (areSeparateRows) break;
    return { cells, lineCount: lineIndex + 1 };
  }
  return { cells: unquotedCells, lineCount: 1 };
}

/** Returns one cell list per line, or null when the quotes in `texts` need line-by-line parsing. */
function parseSingleLineRows(texts: readonly string[], delimiter: string): string[][] | null {
  if (texts.some((text) => text.length > MAX_QUOTED_LINE_LENGTH)) return null;
  const { data, errors } = parseCsv(texts.join('\n'), delimiter);
  return errors.length === 0 && data.length === texts.length ? data : null;
}

function createRow(lineNumber: number, cells: string[], delimiter: string): CsvRow {
  // A spreadsheet that opened the file with another delimiter saves each line as one quoted cell.
  const rowCells = cells.length === 1 ? parseLeadingRow(cells, delimiter).cells : cells;
  return {
    lineNumber,
    cells: rowCells.length > MAX_COLUMN_COUNT ? rowCells.slice(0, MAX_COLUMN_COUNT) : rowCells,
  };
}

/** Splits `lines` into cells. Rows that hold only delimiters are left out. */
export async function parseCsvRows(
  lines: readonly TextLine[],
  delimiter: string,
  reportProgress: ProgressReporter,
): Promise<CsvRow[]> {
  const texts = lines.map(({ text }) => text);
  const rows: CsvRow[] = [];
  let chunkStartIndex = 0;
  // Passes the end of a chunk when a quoted cell continues into the next one.
  let lineIndex = 0;
  for (const chunk of splitIntoChunks(texts, LINES_PER_CHUNK)) {
    const chunkCells = parseSingleLineRows(chunk, delimiter);
    while (lineIndex < chunkStartIndex + chunk.length) {
      const singleLineCells = chunkCells?.[lineIndex - chunkStartIndex];
      const { cells, lineCount } = singleLineCells
        ? { cells: singleLineCells, lineCount: 1 }
        : parseLeadingRow(texts.slice(lineIndex, lineIndex + MAX_LINES_PER_ROW), delimiter);
      if (cells.some((cell) => cell.trim() !== '')) {
        rows.push(createRow(lines[lineIndex]?.lineNumber ?? 0, cells, delimiter));
      }
      lineIndex += lineCount;
    }
    chunkStartIndex += chunk.length;
    await reportProgress(chunkStartIndex / lines.length);
  }
  return rows;
}
