import { findFlags } from '../../../test/detection/flagFinder';
import {
  buildInflow,
  buildOutflow,
  buildOutflows,
  listMonthlyDates,
} from '../../../test/detection/ledgerBuilder';

const GYM = 'IRON GYM 70031544';

test('an ordinary debit has no findings', async () => {
  expect(await findFlags(buildOutflows(GYM, 340))).toEqual({});
});

describe('naedo', () => {
  test('flags a recurring NAEDO debit', async () => {
    expect(Object.keys(await findFlags(buildOutflows('Naedo Fast Cash 660214', 520)))).toEqual([
      'naedo',
    ]);
  });

  test('flags a single NAEDO charge', async () => {
    expect(await findFlags([buildOutflow('2026-03-12', 'NAEDO FAST CASH', 520)])).toHaveProperty(
      'naedo',
    );
  });

  test('is raised on a locked debit too', async () => {
    expect(
      await findFlags(buildOutflows('NAEDO FAST CASH', 520), { state: 'locked' }),
    ).toHaveProperty('naedo');
  });

  test('keeps its evidence key when a charge is added', async () => {
    const rows = buildOutflows('NAEDO FAST CASH', 520);
    expect((await findFlags(rows)).naedo.evidenceKey).toBe(
      (await findFlags(rows.slice(0, 2))).naedo.evidenceKey,
    );
  });
});

test.each([
  ['MOBISUB GAMES', 'Mobile subscription'],
  ['STARTONE SUBS', 'Check subscription'],
  ['STARTONE 41234', 'SMS short code'],
  ['REF 61110042', 'No merchant name'],
  ['STARTONE 51234', undefined],
  ['STARTONE 412345', undefined],
  ['VODACOM 41234', undefined],
  ['GYM', undefined],
])('the mobisub title of "%s" is %s', async (description, expectedTitle) => {
  expect((await findFlags(buildOutflows(description, 35))).mobisub?.title).toBe(expectedTitle);
});

describe('postPaydayFirst', () => {
  test.each([
    ['2026-03-24', 25, false],
    ['2026-03-25', 25, true],
    ['2026-03-28', 25, true],
    ['2026-03-29', 25, false],
    ['2026-03-03', 31, true],
  ])('a first charge on %s with payday %i is flagged: %s', async (date, paydayDay, isFlagged) => {
    expect(
      'postPaydayFirst' in (await findFlags([buildOutflow(date, GYM, 89)], { paydayDay })),
    ).toBe(isFlagged);
  });

  test('names the amount, the date and the days since payday', async () => {
    const flags = await findFlags([
      buildInflow('2026-01-02', 'SALARY', 9000),
      buildOutflow('2026-03-27', GYM, 89),
    ]);
    expect(flags.postPaydayFirst).toMatchObject({
      title: 'New after payday',
      reason: 'It first took R89.00 on 27 Mar 2026, 2 days after payday.',
    });
  });

  test.each([
    ['2026-05-26', 'New after payday'],
    ['2026-05-27', 'Began after payday'],
  ])('from 27 March to %s is titled "%s"', async (lastDate, expectedTitle) => {
    const rows = buildOutflows(GYM, 89, ['2026-03-27', '2026-04-28', lastDate]);
    expect((await findFlags(rows)).postPaydayFirst.title).toBe(expectedTitle);
  });

  test('says that a debit in the first month of the statements may be older', async () => {
    expect(
      (await findFlags([buildOutflow('2026-03-27', GYM, 89)])).postPaydayFirst.reason,
    ).toContain('may be older');
  });

  test('keeps its evidence key when an earlier statement is added', async () => {
    const rows = buildOutflows(GYM, 89, listMonthlyDates('2026-01-26', 3));
    expect((await findFlags(rows)).postPaydayFirst.evidenceKey).toBe(
      (await findFlags(rows.slice(1))).postPaydayFirst.evidenceKey,
    );
  });
});

describe('drift', () => {
  const findDrift = async (amounts) =>
    (await findFlags(buildOutflows(GYM, amounts, listMonthlyDates('2026-01-12', amounts.length))))
      .drift;

  test('compares the last amount with the mean', async () => {
    expect(await findDrift([400, 400, 550])).toMatchObject({
      title: 'Amount up 22%',
      reason: 'The last debit was R550.00. The average is R450.00.',
    });
  });

  test('flags a fall too', async () => {
    expect((await findDrift([400, 400, 250])).title).toBe('Amount down 29%');
  });

  test('allows exactly 10%', async () => {
    expect(await findDrift([95, 95, 110])).toBeUndefined();
  });

  test('keeps its evidence key when only the mean moves', async () => {
    expect((await findDrift([400, 400, 550, 550])).evidenceKey).toBe(
      (await findDrift([400, 400, 550])).evidenceKey,
    );
  });

  test('changes its evidence key with a new amount', async () => {
    expect((await findDrift([400, 400, 550, 600])).evidenceKey).not.toBe(
      (await findDrift([400, 400, 550])).evidenceKey,
    );
  });
});

describe('annualRenewal', () => {
  const findRenewal = async (today) =>
    (
      await findFlags(buildOutflows('CAR CLUB 5120331', 990, ['2024-08-14', '2025-08-14']), {
        today,
      })
    ).annualRenewal;

  test('is raised 30 days ahead', async () => {
    expect((await findRenewal('2026-07-15')).reason).toBe(
      'This yearly debit is due again on 14 Aug. Last time it was R990.00.',
    );
  });

  test('is not raised 31 days ahead', async () => {
    expect(await findRenewal('2026-07-14')).toBeUndefined();
  });

  test("has another evidence key for next year's renewal", async () => {
    expect((await findRenewal('2027-08-01')).evidenceKey).not.toBe(
      (await findRenewal('2026-08-01')).evidenceKey,
    );
  });
});
