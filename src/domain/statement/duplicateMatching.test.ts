import { importFiles } from '../../../test/statements/readCsv';
import { addCalendarDays } from '../calendarDate';

const GYM_ROW = '2026-03-02,HARBOUR GYM 7001,-150.00';

const createFile = (...rows) => ['Date,Description,Amount', ...rows];

/** One row a day, with an amount that depends on the day. Day 0 is 1 March 2026. */
const createDailyRows = (description, firstDay, dayCount, cents = '00') =>
  Array.from({ length: dayCount }, (_, index) => firstDay + index).map(
    (day) => `${addCalendarDays('2026-03-01', day)},${description},-${day + 1}.${cents}`,
  );

const countAdded = async (...fileRows) =>
  (await importFiles(fileRows.map((rows) => createFile(...rows)))).addedCounts;

describe('same wording', () => {
  test('identical rows of one file all count, and a second import adds nothing', async () => {
    expect(await countAdded([GYM_ROW, GYM_ROW], [GYM_ROW, GYM_ROW])).toEqual([2, 0]);
  });

  test('a repeat that only the later file holds is added', async () => {
    expect(await countAdded([GYM_ROW], [GYM_ROW, GYM_ROW])).toEqual([1, 1]);
  });

  test('letter case, spacing and date format make no new transaction', async () => {
    expect(await countAdded([GYM_ROW], ['02/03/2026,Harbour  Gym 7001,-150'])).toEqual([1, 0]);
  });

  test('the same charge on another date is new', async () => {
    expect(await countAdded([GYM_ROW], [GYM_ROW.replace('03-02', '03-09')])).toEqual([1, 1]);
  });

  test('a pending row is counted once, when it settles', async () => {
    const pendingRow = '2026-03-03,(Pending) GROCER T42,-60.00';
    const settledRow = '2026-03-04,GROCER PAARL,-60.00';

    expect(await countAdded([GYM_ROW, pendingRow], [GYM_ROW, settledRow])).toEqual([1, 1]);
  });

  test('each already imported row names its saved transaction', async () => {
    const files = [createFile('2026-03-01,FUEL,-9', GYM_ROW), createFile(GYM_ROW)];

    expect((await importFiles(files)).matches[1].matchedRows).toMatchObject([{ id: 'id-1' }]);
  });
});

describe('other wording', () => {
  test('an imported period in another layout adds only the later rows', async () => {
    expect(
      await countAdded(createDailyRows('GROCER', 0, 10), createDailyRows('POS Grocer', 0, 12)),
    ).toEqual([10, 2]);
  });

  test('the days between two imported periods are still added', async () => {
    const savedRows = [...createDailyRows('GROCER', 0, 5), ...createDailyRows('GROCER', 55, 5)];

    expect(await countAdded(savedRows, createDailyRows('POS Grocer', 0, 60))).toEqual([10, 50]);
  });

  test('one debit with the same date and amount as another is kept', async () => {
    expect(await countAdded([GYM_ROW], ['2026-03-02,KAROO LIFE,-150.00'])).toEqual([1, 1]);
  });

  test('coincidences among many other rows are kept', async () => {
    const rows = [...createDailyRows('FUEL', 0, 6), ...createDailyRows('FUEL', 6, 14, '50')];

    expect(await countAdded(createDailyRows('GROCER', 0, 20), rows)).toEqual([20, 20]);
  });
});

describe('another account', () => {
  const isPossiblyOtherAccount = async (savedRows, rows) =>
    (await importFiles([createFile(...savedRows), createFile(...rows)])).matches[1]
      .isPossiblyOtherAccount;
  const marchRows = createDailyRows('GROCER', 0, 30);

  test('is suspected when weeks overlap without a shared row', async () => {
    expect(await isPossiblyOtherAccount(marchRows, createDailyRows('FUEL', 5, 40, '50'))).toBe(
      true,
    );
  });

  test('is not suspected when a row is shared', async () => {
    const rows = [marchRows[0], ...createDailyRows('FUEL', 5, 40, '50')];

    expect(await isPossiblyOtherAccount(marchRows, rows)).toBe(false);
  });

  test('is not suspected when only days overlap', async () => {
    const rows = createDailyRows('FUEL', 27, 30, '50');

    expect(await isPossiblyOtherAccount(marchRows, rows)).toBe(false);
  });

  test('is not suspected when the file fills a gap', async () => {
    const savedRows = [...marchRows, ...createDailyRows('GROCER', 60, 30)];

    expect(await isPossiblyOtherAccount(savedRows, createDailyRows('FUEL', 30, 30))).toBe(false);
  });
});
