import { readCsv, readDates } from '../../../test/statements/readCsv';

const createLines = (...dateTexts) => [
  'Date,Description,Amount',
  ...dateTexts.map((dateText) => `${dateText},BAKERY,-20.00`),
];

test('reads ambiguous dates day first', async () => {
  expect(await readDates(createLines('03/04/2026', '03/05/2026'))).toEqual([
    '2026-04-03',
    '2026-05-03',
  ]);
});

test('reads every date month first when one date proves that order', async () => {
  expect(await readDates(createLines('03/04/2026', '03/19/2026'))).toEqual([
    '2026-03-04',
    '2026-03-19',
  ]);
});

test('reads yy/mm/dd when day first would spread the rows over decades', async () => {
  expect(await readDates(createLines('26/03/02', '26/03/27'))).toEqual([
    '2026-03-02',
    '2026-03-27',
  ]);
});

test('reads the serial numbers that a spreadsheet writes for dates', async () => {
  expect(await readDates(createLines('46082'))).toEqual(['2026-03-01']);
});

test('takes missing years from a statement period that crosses December', async () => {
  const lines = ['Period: 10 December 2025 to 9 January 2026', ...createLines('30 Dec', '02 Jan')];

  expect(await readDates(lines)).toEqual(['2025-12-30', '2026-01-02']);
});

test('follows the rows through a period of over a year', async () => {
  const dateTexts = ['20 Nov', '10 Jan', '10 Mar'];
  const lines = ['From 2025-01-01 to 2026-03-31', ...createLines(...dateTexts)];

  expect(await readDates(lines)).toEqual(['2025-11-20', '2026-01-10', '2026-03-10']);
});

test('gives each of two joined statements its own period', async () => {
  const createStatement = (year) => [
    `3,1,'1 March ${year}','31 March ${year}'`,
    "5,'Description','Date','Amount'",
    "5,BAKERY,'04 Mar',-20.00",
  ];

  expect(await readDates([...createStatement(2025), ...createStatement(2026)])).toEqual([
    '2025-03-04',
    '2026-03-04',
  ]);
});

test('names the cause when neither the dates nor the file give a year', async () => {
  const { problem } = await readCsv(createLines('04 Mar'));

  expect(problem?.message).toContain('On line 2, "04 Mar" has no year');
});
