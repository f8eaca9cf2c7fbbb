import { findFlags } from '../../../test/detection/flagFinder';
import {
  buildInflow,
  buildLedgerEnd,
  buildOutflow,
  buildOutflows,
  listMonthlyDates,
} from '../../../test/detection/ledgerBuilder';

const GYM = 'IRON GYM 70031544';
const GYM_ROWS = buildOutflows(GYM, 340);

describe('doubleCharge', () => {
  test.each([
    ['2026-03-12', 'It took 2 × R340.00 on 12 Mar.'],
    ['2026-03-18', 'It took R340.00 on 12 Mar and R340.00 on 18 Mar, in one period.'],
  ])('reports a second charge on %s', async (date, reason) => {
    const flags = await findFlags([...GYM_ROWS, buildOutflow(date, GYM, 340)]);
    expect(flags.doubleCharge).toMatchObject({ title: 'Charged twice', reason, chargeDate: date });
  });

  test('reports a double first charge', async () => {
    expect(await findFlags([GYM_ROWS[0], GYM_ROWS[0]])).toHaveProperty('doubleCharge');
  });

  test.each([
    ['2026-05-11', true],
    ['2026-05-12', false],
  ])('on 12 March is reported in statements that end on %s: %s', async (endDate, isReported) => {
    expect(
      'doubleCharge' in (await findFlags([...GYM_ROWS, GYM_ROWS[2], buildLedgerEnd(endDate)])),
    ).toBe(isReported);
  });

  test('does not report an early December run', async () => {
    expect(
      await findFlags(
        buildOutflows(GYM, 340, ['2026-09-30', '2026-10-30', '2026-11-30', '2026-12-11']),
      ),
    ).toEqual({});
  });
});

describe('priceChange', () => {
  test.each([
    [365, 'Price went up', 'It changed from R340.00 to R365.00 on 12 Mar.'],
    [320, 'Price went down', 'It changed from R340.00 to R320.00 on 12 Mar.'],
  ])('reports a change to R%i that is too small for drift', async (rand, title, reason) => {
    expect(await findFlags(buildOutflows(GYM, [340, 340, rand]))).toEqual({
      priceChange: expect.objectContaining({ title, reason }),
    });
  });

  test('does not report an amount that never repeated', async () => {
    expect(await findFlags(buildOutflows(GYM, [340, 350, 365]))).toEqual({});
  });

  test('keeps its evidence key when the new price repeats', async () => {
    const rows = buildOutflows(GYM, [340, 340, 365, 365], listMonthlyDates('2026-01-12', 4));
    expect((await findFlags(rows)).priceChange.evidenceKey).toBe(
      (await findFlags(rows.slice(0, 3))).priceChange.evidenceKey,
    );
  });

  test.each([
    ['active', ['drift']],
    ['locked', ['drift', 'priceChange']],
  ])('a large rise on a debit that is %s gives %j', async (state, expectedTypes) => {
    expect(Object.keys(await findFlags(buildOutflows(GYM, [340, 340, 480]), { state }))).toEqual(
      expectedTypes,
    );
  });
});

test('a returned and re-presented charge is reported as returned, not as a double', async () => {
  const flags = await findFlags([
    ...GYM_ROWS,
    buildInflow('2026-03-13', `UNPAID ${GYM}`, 340),
    buildOutflow('2026-03-18', GYM, 340),
  ]);
  expect(flags).toEqual({ returnedCharge: expect.objectContaining({ chargeDate: '2026-03-12' }) });
});

test.each([
  ['cancelled', 11, 'Charged after cancelling'],
  ['disputed', 11, 'Charged after dispute'],
  ['cancelled', 12, undefined],
  ['locked', 11, undefined],
])(
  'a charge on 12 March, for a debit %s late on %i March, gives the title %s',
  async (state, day, expectedTitle) => {
    const stateChangedAt = new Date(2026, 2, day, 23, 30).toISOString();
    expect((await findFlags(GYM_ROWS, { state, stateChangedAt })).chargedAfterCancel?.title).toBe(
      expectedTitle,
    );
  },
);

describe('inactiveSeries', () => {
  test('reports a debit that ended months before the statements do', async () => {
    expect(
      (await findFlags([...GYM_ROWS, buildLedgerEnd('2026-08-25')])).inactiveSeries.title,
    ).toBe('Stopped');
  });

  test('does not report a debit only because the statements are old', async () => {
    expect(await findFlags(GYM_ROWS, { today: '2026-08-25' })).toEqual({});
  });
});
