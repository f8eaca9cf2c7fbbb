import { buildDebit } from '../../../test/domainFactories';
import { reconcileDebits } from './debitReconciliation';

const NOW = '2027-02-01T08:00:00.000Z';
const LOCKED = {
  state: 'locked',
  lockedAt: '2027-01-11T08:00:00.000Z',
  stateChangedAt: '2027-01-11T08:00:00.000Z',
};
const CANCELLED = { state: 'cancelled', stateChangedAt: '2027-01-20T08:00:00.000Z' };

const SAVED_CHARGE = {
  date: '2026-10-15',
  description: 'RIVER GYM',
  amountCents: -25000,
  isReturned: false,
};

function buildDetectedDebit(transactionIds, overrides = {}) {
  const {
    id,
    nextDate,
    state,
    lockedAt,
    stateChangedAt,
    isNameEdited,
    deletedThroughDate,
    createdAt,
    ...pattern
  } = buildDebit(overrides);
  return { ...pattern, transactionIds, returnedTransactionIds: [] };
}

/** Each of `savedEntries` is a debit's overrides with the ids of its transactions. */
function reconcileEntries(savedEntries, detectedDebits) {
  const savedDebits = savedEntries.map(({ transactionIds, ...overrides }) => buildDebit(overrides));
  const actedOnDebits = savedDebits.filter(
    (debit) => debit.isNameEdited || debit.stateChangedAt || debit.deletedThroughDate,
  );
  return reconcileDebits({
    detectedDebits,
    savedDebits,
    savedCharges: savedEntries.flatMap(({ id: debitId, transactionIds }) =>
      transactionIds.map((id) => ({ id, debitId, ...SAVED_CHARGE })),
    ),
    actedOnDebitIds: new Set(actedOnDebits.map((debit) => debit.id)),
    now: NOW,
    createId: () => 'new',
  });
}

test('a new debit starts active and without a next date', () => {
  const { debits } = reconcileEntries([], [buildDetectedDebit(['a'])]);
  expect(debits).toEqual([buildDebit({ id: 'new', nextDate: null, createdAt: NOW })]);
});

test('every transaction of a detected debit is assigned to it', () => {
  const { debitIdByTransactionId } = reconcileEntries(
    [{ id: 'gym', transactionIds: ['a', 'gone'] }],
    [buildDetectedDebit(['a', 'b'])],
  );
  expect(Object.fromEntries(debitIdByTransactionId)).toEqual({ a: 'gym', b: 'gym' });
});

test('a debit that shares a transaction keeps its id and state under a new pattern', () => {
  const { debits } = reconcileEntries(
    [{ id: 'gym', transactionIds: ['a'], ...LOCKED }],
    [buildDetectedDebit(['a', 'b'], { lastAmountCents: 32000 })],
  );
  expect(debits).toEqual([buildDebit({ id: 'gym', ...LOCKED, lastAmountCents: 32000 })]);
});

test.each([
  [true, 'My gym'],
  [false, 'River Gym'],
])('with isNameEdited %s the name becomes "%s"', (isNameEdited, expectedName) => {
  const { debits } = reconcileEntries(
    [{ id: 'gym', transactionIds: ['a'], merchantName: 'My gym', isNameEdited }],
    [buildDetectedDebit(['a'])],
  );
  expect(debits[0].merchantName).toBe(expectedName);
});

test('in a split only the series with most transactions keeps the lock', () => {
  const { debits } = reconcileEntries(
    [{ id: 'gym', transactionIds: ['a', 'b', 'c'], ...LOCKED }],
    [buildDetectedDebit(['a', 'd']), buildDetectedDebit(['b', 'c'])],
  );
  expect(debits).toMatchObject([
    { id: 'new', state: 'active' },
    { id: 'gym', state: 'locked' },
  ]);
});

describe('a merge', () => {
  const mergeDebits = (larger, smaller) =>
    reconcileEntries(
      [
        { id: 'larger', transactionIds: ['a', 'b'], ...larger },
        { id: 'smaller', transactionIds: ['c'], ...smaller },
      ],
      [buildDetectedDebit(['a', 'b', 'c'])],
    );

  test('keeps the debit with most transactions', () => {
    expect([...mergeDebits({}, {}).mergedDebitIds]).toEqual([['smaller', 'larger']]);
  });

  test('keeps the debit that the user acted on', () => {
    expect([...mergeDebits({}, LOCKED).mergedDebitIds]).toEqual([['larger', 'smaller']]);
  });

  test('keeps the state of one debit and the edited name of the other', () => {
    const { debits } = mergeDebits(LOCKED, { merchantName: 'My gym', isNameEdited: true });
    expect(debits).toMatchObject([{ ...LOCKED, merchantName: 'My gym', isNameEdited: true }]);
  });

  test('keeps the later of two states', () => {
    expect(mergeDebits(LOCKED, CANCELLED).debits).toMatchObject([{ ...CANCELLED, lockedAt: null }]);
  });

  test('keeps a deletion that covers every charge', () => {
    expect(
      mergeDebits(LOCKED, { deletedThroughDate: '2026-12-15' }).debits[0].deletedThroughDate,
    ).toBe('2026-12-15');
  });
});

describe('a deleted debit', () => {
  const deletedEntry = {
    id: 'gym',
    transactionIds: ['a'],
    deletedThroughDate: '2026-12-15',
    ...LOCKED,
  };

  test('stays deleted when only earlier charges are added', () => {
    const { debits } = reconcileEntries([deletedEntry], [buildDetectedDebit(['earlier', 'a'])]);
    expect(debits[0].deletedThroughDate).toBe('2026-12-15');
  });

  test('returns active with a later charge', () => {
    const { debits } = reconcileEntries(
      [deletedEntry],
      [buildDetectedDebit(['a', 'later'], { lastDate: '2027-01-15' })],
    );
    expect(debits).toMatchObject([
      { id: 'gym', deletedThroughDate: null, state: 'active', lockedAt: null },
    ]);
  });
});

describe('a debit that detection no longer finds', () => {
  test('is removed when the user never acted on it', () => {
    expect(reconcileEntries([{ id: 'gym', transactionIds: ['a'] }], []).debits).toEqual([]);
  });

  test('keeps its row and transactions when the user acted on it', () => {
    expect(reconcileEntries([{ id: 'gym', transactionIds: ['a'], ...LOCKED }], [])).toMatchObject({
      debits: [{ id: 'gym', ...LOCKED }],
      debitIdByTransactionId: new Map([['a', 'gym']]),
    });
  });

  test('takes its dates and amounts from the charges that remain', () => {
    const { debits } = reconcileEntries([{ id: 'gym', transactionIds: ['a'], ...LOCKED }], []);
    expect(debits).toMatchObject([
      {
        firstSeenDate: '2026-10-15',
        lastDate: '2026-10-15',
        lastAmountCents: 25000,
        meanAmountCents: 25000,
      },
    ]);
  });

  test('keeps its dates and amounts when no charge remains', () => {
    const { debits } = reconcileEntries([{ id: 'gym', transactionIds: [], ...LOCKED }], []);
    expect(debits).toEqual([buildDebit({ id: 'gym', ...LOCKED })]);
  });

  test.each([
    ['the same reference', {}, { lastAmountCents: 90000 }, ['gym']],
    ['another reference', {}, { reference: '555' }, ['new', 'gym']],
    ['another name', {}, { normalizedKey: 'PET COVER', merchantName: 'Pet Cover' }, ['new', 'gym']],
    ['no reference and a near amount', { reference: null }, { lastAmountCents: 31000 }, ['gym']],
    [
      'no reference and another amount',
      { reference: null },
      { lastAmountCents: 90000 },
      ['new', 'gym'],
    ],
  ])(
    'is matched without transactions, or not, to a debit with %s',
    (_, shared, detected, expectedIds) => {
      const { debits } = reconcileEntries(
        [{ id: 'gym', transactionIds: [], ...LOCKED, ...shared }],
        [buildDetectedDebit(['a'], { ...shared, ...detected })],
      );
      expect(debits.map((debit) => debit.id)).toEqual(expectedIds);
    },
  );

  test('is matched to the one of two equal plans that has its due day', () => {
    const { debits } = reconcileEntries(
      [{ id: 'gym', transactionIds: [], reference: null, dueDay: 20, ...LOCKED }],
      [
        buildDetectedDebit(['a'], { reference: null, dueDay: 5 }),
        buildDetectedDebit(['b'], { reference: null, dueDay: 20 }),
      ],
    );
    expect(debits.map((debit) => debit.id)).toEqual(['new', 'gym']);
  });
});
