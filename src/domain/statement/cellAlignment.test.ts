import { readCsv, readRows } from '../../../test/statements/readCsv';

test('keeps an unquoted comma in a description in the last column', async () => {
  const lines = ['Date,Amount,Description', '2026-03-02,-10.00,PIXELWARE, INC., DUBLIN'];

  expect(await readRows(lines)).toEqual([['2026-03-02', 'PIXELWARE, INC., DUBLIN', -1000]]);
});

test('keeps an unquoted comma in the last column of a file without a header', async () => {
  const lines = ['2026-03-01,-5.00,BAKERY', '2026-03-02,-10.00,PIXELWARE, INC.'];

  expect((await readRows(lines))[1]).toEqual(['2026-03-02', 'PIXELWARE, INC.', -1000]);
});

test('keeps an unquoted comma in a description before the amounts', async () => {
  const lines = [
    'Date,Description,Debit,Credit',
    '2026-03-02,PIXELWARE, INC.,10.00,',
    '2026-03-03,SALARY,,900.00',
  ];

  expect(await readRows(lines)).toEqual([
    ['2026-03-02', 'PIXELWARE, INC.', -1000],
    ['2026-03-03', 'SALARY', 90000],
  ]);
});

test.each([
  ['a thousands comma', 'Date,Description,Amount,Balance', 'RENT,-8,500.00,10.00', 'A,-1,9'],
  ['a decimal comma', 'Date,Description,Amount', 'RENT,-850,50', 'A,-1'],
  ['a comma in split columns', 'Date,Description,Debit,Credit', 'RENT,8,500.00,', 'A,1,'],
  ['a comma in one of two texts', 'Date,Details,Ref,Debit,Credit', 'A, B,,85.00,', 'A,,1,'],
])('reports a row in which %s has moved the amounts', async (_, header, cells, nextCells) => {
  const { skippedRows } = await readCsv([header, `2026-03-02,${cells}`, `2026-03-03,${nextCells}`]);

  expect(skippedRows).toEqual([{ lineNumber: 2, reason: 'unreadable' }]);
});
