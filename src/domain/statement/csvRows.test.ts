import { readAmounts, readCsv, readDescriptions, readRows } from '../../../test/statements/readCsv';

const HEADER = 'Date,Description,Amount';

test('keeps the rows after a stray quote', async () => {
  const lines = [
    HEADER,
    '2026-03-02,"THE "BLUE" DOOR",-10.00',
    '2026-03-03,"UNCLOSED,-20.00',
    '2026-03-04,SCREEN 42",-30.00',
    '2026-03-05,BAKERY,-40.00',
  ];

  expect(await readAmounts(lines)).toEqual([-1000, -2000, -3000, -4000]);
});

test('reads a quoted cell that continues on the next line', async () => {
  const lines = [HEADER, '2026-03-02,"BAKERY', 'PAARL",-10.00', '2026-03-03,FUEL,-20.00'];

  expect(await readDescriptions(lines)).toEqual(['BAKERY PAARL', 'FUEL']);
});

test('reads a quoted cell that continues across a chunk boundary', async () => {
  const fillerLines = Array(998).fill('2026-03-01,FUEL,-1.00');
  const lines = [HEADER, ...fillerLines, '2026-03-02,"BAKERY', 'PAARL",-10', '2026-03-03,GYM,-2'];

  expect((await readDescriptions(lines)).slice(-3)).toEqual(['FUEL', 'BAKERY PAARL', 'GYM']);
});

test('counts blank and continued lines in line numbers', async () => {
  const lines = [HEADER, '', '2026-03-02,"BAKERY', 'PAARL",-10.00', '2026-03-03,FUEL,oops'];

  expect((await readCsv(lines)).skippedRows).toEqual([{ lineNumber: 5, reason: 'unreadable' }]);
});

test('reads a quoted cell after a space', async () => {
  const lines = [HEADER, '2026-03-02, "PIXELWARE, INC.", "-1,010.00"'];

  expect(await readRows(lines)).toEqual([['2026-03-02', 'PIXELWARE, INC.', -101000]]);
});

test('reads lines that a spreadsheet saved as one quoted cell each', async () => {
  const lines = [`"${HEADER}"`, '"2026-03-02,""PIXELWARE, INC."",-10.00"'];

  expect(await readRows(lines)).toEqual([['2026-03-02', 'PIXELWARE, INC.', -1000]]);
});

test('reads mixed line ends', async () => {
  const bytes = Buffer.from(`${HEADER}\r\n2026-03-02,A,-1\n2026-03-03,B,-2\r2026-03-04,C,-3`);

  expect(await readAmounts(bytes)).toEqual([-100, -200, -300]);
});
