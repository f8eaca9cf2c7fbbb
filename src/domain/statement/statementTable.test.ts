import { parseCsv, parseTable, readAmounts, readRows } from '../../../test/statements/readCsv';

import { MAX_STATEMENT_BYTES, MAX_STATEMENT_ROW_COUNT } from './refusals';
import { parseStatementTable } from './statementTable';

const HEADER = 'Date,Description,Amount';
const ROW = '2026-03-02,BAKERY,-20.00';

const createBytes = (text) => Buffer.from(text, 'latin1');

describe('refusals', () => {
  test.each([
    ['a PDF', '%PDF-1.4\n1 0 obj\n', 'PDF'],
    ['an Excel workbook', 'PK\x03\x04\x14\0[Content_Types].xml', 'Excel'],
    ['an old Excel workbook', '\xD0\xCF\x11\xE0\xA1\xB1', 'Excel'],
    ['a ZIP archive', 'PK\x03\x04\x14\0statement.csv', 'ZIP'],
    ['an OFX file', 'OFXHEADER:100\nDATA:OFXSGML', 'OFX'],
    ['a web page', '<!DOCTYPE html><p>a,b</p>', 'web page'],
    ['JSON', '[\n{"date":"2026-03-02","amount":-20},\n{}]', 'JSON'],
    ['a picture', '\x89PNG\r\n', 'picture'],
    ['other binary data', '\x01\x02,\x03\n\x04,\x05', "isn't text"],
    ['an empty file', '', 'empty'],
    ['a file of blank rows', ' \n,,\n', 'empty'],
    ['a header without rows', `March\n${HEADER}\n,,\n`, 'no transactions'],
    ['prose', 'Dear client, here is your statement.\nIf it is wrong, please call us.', 'rows'],
  ])('names the cause for %s', async (_, text, expectedCause) => {
    expect(await parseCsv(createBytes(text))).toEqual({
      refusal: {
        message: "This file isn't a readable CSV statement.",
        detail: expect.stringContaining(expectedCause),
      },
    });
  });

  test('names the size limit', async () => {
    const { refusal } = await parseCsv(new Uint8Array(MAX_STATEMENT_BYTES + 1));

    expect(refusal.message).toContain('10 MB');
  });

  test('names the row limit at one row too many', async () => {
    const { refusal } = await parseCsv([HEADER, ...Array(MAX_STATEMENT_ROW_COUNT + 1).fill(ROW)]);

    expect(refusal.message).toContain('100,000 rows');
  });

  test('accepts a file at the row limit', async () => {
    const { rows } = await parseTable([HEADER, ...Array(MAX_STATEMENT_ROW_COUNT).fill(ROW)]);

    expect(rows).toHaveLength(MAX_STATEMENT_ROW_COUNT);
  });

  test('refuses a file far over the row limit before parsing a row', async () => {
    const reportProgress = jest.fn();
    await parseStatementTable(createBytes(`${ROW}\n`.repeat(200_000)), reportProgress);

    expect(reportProgress).not.toHaveBeenCalled();
  });
});

describe('text', () => {
  test('reads UTF-16', async () => {
    const bytes = Buffer.from(`\uFEFF${HEADER}\n2026-03-02,CRÈCHE,-20.00`, 'utf16le');

    expect(await readRows(bytes)).toEqual([['2026-03-02', 'CRÈCHE', -2000]]);
  });

  test('reads Windows-1252 with semicolons and no-break spaces', async () => {
    const bytes = createBytes('Date;Description;Amount\n2026/03/02;REËN, BK;-2\xA0150,75');

    expect(await readRows(bytes)).toEqual([['2026-03-02', 'REËN, BK', -215075]]);
  });

  test('prefers the semicolon when commas also give a date and a number', async () => {
    expect(await readRows(['March 2, 2026;BAKERY;-20,50'])).toEqual([
      ['2026-03-02', 'BAKERY', -2050],
    ]);
  });

  test('reads semicolons with a rand sign and a Unicode minus', async () => {
    const lines = ['Date;Details;Amount', '02.03.2026;A;-R8 500,00', '03.03.2026;B;\u22129,5'];

    expect(await readAmounts(lines)).toEqual([-850000, -950]);
  });
});

describe('columns', () => {
  test('have their header text and three distinct samples', async () => {
    const rows = ['A', 'A', '', 'B', 'C', 'D'].map((name) => `2026-03-02,${name},-1`);

    expect((await parseTable([HEADER, ...rows])).columns[1]).toMatchObject({
      label: 'Description',
      sampleValues: ['A', 'B', 'C'],
    });
  });

  test('are numbered without a header', async () => {
    const { columns } = await parseTable([ROW]);

    expect(columns.map(({ label }) => label)).toEqual(['Column 1', 'Column 2', 'Column 3']);
  });

  test('show no full card number', async () => {
    const { columns } = await parseTable([HEADER, '2026-03-02,SHOP 4012888888881881,-1']);

    expect(columns[1].sampleValues).toEqual(['SHOP ****1881']);
  });

  test('are offered for a table without dates or amounts', async () => {
    const { columns } = await parseTable(['Fruit,Colour', 'plum,red', 'lime,green']);

    expect(columns.map(({ label }) => label)).toEqual(['Fruit', 'Colour']);
  });

  test('stop at 100 when a file has thousands', async () => {
    const { columns } = await parseTable([HEADER + ',x'.repeat(20_000), ROW + ',1'.repeat(20_000)]);

    expect(columns).toHaveLength(100);
  });
});

test('reads a row with a description of several megabytes', async () => {
  const lines = [HEADER, `2026-03-01,${'"1 '.repeat(1_000_000)},-10.00`, ROW];

  expect(await readAmounts(lines)).toEqual([-1000, -2000]);
});

test('reads the rows above a header that a sort has moved', async () => {
  expect(await readAmounts([ROW, ROW, HEADER])).toEqual([-2000, -2000]);
});
